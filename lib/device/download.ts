/** Saves a file through the browser. Only .web.ts twins import this. */
export function download(blob: Blob, name: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari looks the address up a moment after the click.
  setTimeout(() => URL.revokeObjectURL(href), 250);
}

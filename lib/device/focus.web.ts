export function takeFocus(element: HTMLElement): (() => void) | undefined {
  const before = document.activeElement as HTMLElement | null;
  // A field that focused itself knows best.
  if (element.closest('[role=dialog]')?.contains(before)) return undefined;
  element.focus({ preventScroll: true });
  return () => {
    if (document.activeElement === document.body) before?.focus({ preventScroll: true });
  };
}

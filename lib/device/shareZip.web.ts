import { download } from './download';

export async function shareZip(
  name: string,
  fill: (write: (piece: Uint8Array) => void) => Promise<void>,
): Promise<void> {
  const pieces: BlobPart[] = [];
  await fill((piece) => pieces.push(piece as Uint8Array<ArrayBuffer>));
  download(new Blob(pieces, { type: 'application/zip' }), name);
}

/** A download leaves no copy behind. */
export function forgetSharedZips(): void {}

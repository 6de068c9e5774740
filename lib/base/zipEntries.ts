import type JSZip from 'jszip';
import { joinBytes } from './bytes';

declare module 'jszip' {
  // Documented, but missing from the package's types.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Null as soon as the entry passes `mostBytes`, whatever size the zip claims for it. */
export const readZipEntry = (entry: JSZip.JSZipObject, mostBytes: number): Promise<Uint8Array | null> =>
  new Promise((resolve, reject) => {
    const pieces: Uint8Array[] = [];
    let length = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (piece) => {
      length += piece.length;
      if (length <= mostBytes) return pieces.push(piece);
      stream.pause();
      resolve(null);
    });
    stream.on('error', reject).on('end', () => resolve(joinBytes(pieces)));
    stream.resume();
  });

import type JSZip from 'jszip';
import { joinBytes } from './bytes';
import { createPace } from './pacing';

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
    const pace = createPace({});
    const stream = entry.internalStream('uint8array');
    // On a phone jszip never yields to the screen by itself.
    stream.on('data', (piece) => {
      stream.pause();
      length += piece.length;
      pieces.push(piece);
      if (length > mostBytes) resolve(null);
      void pace().then(() => length <= mostBytes && stream.resume());
    });
    stream.on('error', reject).on('end', () => resolve(joinBytes(pieces)));
    stream.resume();
  });

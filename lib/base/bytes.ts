export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  'worklet';
  const joined = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let filled = 0;
  for (const piece of pieces) {
    joined.set(piece, filled);
    filled += piece.length;
  }
  return joined;
}

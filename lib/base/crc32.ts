const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) remainder = remainder & 1 ? 0xedb88320 ^ (remainder >>> 1) : remainder >>> 1;
  return remainder;
});

/** The checksum of zip and PNG files. Pass the last result as `before` to carry on through another piece. */
export function crc32(bytes: Uint8Array, before = 0): number {
  'worklet';
  const table = TABLE;
  let sum = ~before;
  for (let index = 0, { length } = bytes; index < length; index++)
    sum = table[(sum ^ bytes[index]) & 0xff] ^ (sum >>> 8);
  return ~sum >>> 0;
}

import { damaged } from './reading';

export interface ListedFile {
  name: string;
  size: number;
  checksum: number;
}

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const FILE_SIGNATURE = 0x02014b50;
const FILE_LENGTH = 46;
const ZIP64 = 0xffffffff;

/**
 * What a zip says of its files, which JSZip keeps to itself. With it, an oversized archive is refused before any
 * unpacking, and a damaged one is caught without unpacking its photos.
 */
export function listZip(bytes: Uint8Array): ListedFile[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const short = (at: number) => view.getUint16(at, true);
  const long = (at: number) => view.getUint32(at, true);

  let end = bytes.length - END_LENGTH;
  while (end >= 0 && long(end) !== END_SIGNATURE) end--;
  if (end < 0) throw damaged();

  const files: ListedFile[] = [];
  let at = long(end + 16) === ZIP64 ? long(long(end - 12) + 48) : long(end + 16);
  while (at + FILE_LENGTH <= end && long(at) === FILE_SIGNATURE) {
    const nameEnd = at + FILE_LENGTH + short(at + 28);
    const name = new TextDecoder().decode(bytes.subarray(at + FILE_LENGTH, nameEnd));
    files.push({ name, size: long(at + 24) === ZIP64 ? 0 : long(at + 24), checksum: long(at + 16) });
    at = nameEnd + short(at + 30) + short(at + 32);
  }
  return files;
}

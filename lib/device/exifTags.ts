import type { ExifTags } from './pickedPhoto';

/** A JPEG's EXIF block ends within this many bytes of its start. */
export const EXIF_REACH = 128 * 1024;

const START_OF_IMAGE = 0xffd8;
const APP1 = 0xffe1;
const EXIF = 0x45786966;
const LITTLE_ENDIAN = 0x4949;

const EXIF_DIRECTORY = 0x8769;
const GPS_DIRECTORY = 0x8825;
const DATE_TAKEN = 0x9003;

function startOfTiff(jpeg: DataView): number | null {
  if (jpeg.getUint16(0) !== START_OF_IMAGE) return null;
  for (let at = 2; jpeg.getUint8(at) === 0xff; at += 2 + jpeg.getUint16(at + 2)) {
    if (jpeg.getUint16(at) === APP1 && jpeg.getUint32(at + 4) === EXIF) return at + 10;
  }
  return null;
}

function readTiff(jpeg: DataView, start: number): ExifTags {
  const little = jpeg.getUint16(start) === LITTLE_ENDIAN;
  const short = (at: number) => jpeg.getUint16(start + at, little);
  const long = (at: number) => jpeg.getUint32(start + at, little);
  const letter = (at: number) => String.fromCharCode(jpeg.getUint8(start + at));
  const fraction = (at: number) => long(at) / long(at + 4);

  // Each of these takes the place of an entry's last four bytes, which hold a short value or point at a long one.
  const stamp = (at: number) => Array.from({ length: 19 }, (_, index) => letter(long(at) + index)).join('');
  const degrees = (at: number) => fraction(long(at)) + fraction(long(at) + 8) / 60 + fraction(long(at) + 16) / 3600;
  const directory = (at: number) => {
    const entries = Array.from({ length: short(long(at)) }, (_, index) => long(at) + 2 + index * 12);
    return <T>(tag: number, read: (at: number) => T): T | undefined => {
      const entry = entries.find((place) => short(place) === tag);
      return entry === undefined ? undefined : read(entry + 8);
    };
  };

  const root = directory(4);
  const gps = root(GPS_DIRECTORY, directory);
  return {
    DateTimeOriginal: root(EXIF_DIRECTORY, directory)?.(DATE_TAKEN, stamp),
    GPSLatitudeRef: gps?.(1, letter),
    GPSLatitude: gps?.(2, degrees),
    GPSLongitudeRef: gps?.(3, letter),
    GPSLongitude: gps?.(4, degrees),
  };
}

/** The date and position in a JPEG, as a phone's picker reports them. A browser's picker reports nothing. */
export function readExifTags(head: Uint8Array): ExifTags {
  const jpeg = new DataView(head.buffer, head.byteOffset, head.byteLength);
  try {
    const start = startOfTiff(jpeg);
    return start === null ? {} : readTiff(jpeg, start);
  } catch {
    // An offset led outside the file. The tags are only hints, so the photo goes in without them.
    return {};
  }
}

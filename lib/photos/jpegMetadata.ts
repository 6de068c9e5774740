import { joinBytes } from '@/lib/base/bytes';

const START_OF_SCAN = 0xda;

// APP1 holds EXIF and XMP, APP13 holds IPTC, and 0xfe is a comment. The colour profile, in APP2, stays.
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

/** iOS writes an EXIF block of its own into every JPEG, so re-encoding alone does not make a bare one. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN) {
    const end = at + 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
    if (!METADATA_MARKERS.includes(jpeg[at + 1])) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return joinBytes([...kept, jpeg.subarray(at)]);
}

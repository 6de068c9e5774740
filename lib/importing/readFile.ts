import JSZip from 'jszip';
import { crc32 } from '@/lib/base/crc32';
import { isUserError, UserError } from '@/lib/base/errors';
import { createPace, stretchOf, type Job, type Pace } from '@/lib/base/pacing';
import { readZipEntry } from '@/lib/base/zipEntries';
import type { PickedDocument } from '@/lib/device/documents';
import { readGeoJson } from './geoJson';
import { readKml } from './kml';
import { checkSize, damaged, MOST_BYTES, otherKind, tooLarge, type Reading } from './reading';
import { listZip } from './zipDirectory';

const BYTES_A_CHECK = 2 ** 17;
const PLACES_FILE = /\.(kml|kmz|json|geojson)$/i;
const TABLE_FILE = /\.(csv|tsv)$/i;
const MAC_LITTER = /(^|[\\/])(__MACOSX[\\/]|\._)/;
const MAPS_LINK = /google\.[a-z.]+\/maps|maps\.google\./;
// Takeout's zip holds a KMZ for each map.
const MOST_ZIPS_DEEP = 2;

const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;
const holdsPlaces = ({ name }: { name: string }) => PLACES_FILE.test(name) && !MAC_LITTER.test(name);

async function forEachPiece(bytes: Uint8Array, pace: Pace, visit: (piece: Uint8Array) => void) {
  for (let at = 0; at < bytes.length; at += BYTES_A_CHECK) {
    await pace(0);
    visit(bytes.subarray(at, at + BYTES_A_CHECK));
  }
}

async function textOf(bytes: Uint8Array, name: string, pace: Pace): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  await forEachPiece(bytes, pace, (piece) => {
    try {
      pieces.push(decoder.decode(piece, { stream: true }));
    } catch {
      throw /\.(kml|json|geojson)$/i.test(name) ? new UserError('importing.errors.notUtf8') : otherKind();
    }
  });
  return pieces.join('');
}

function unopened(cause: Error): never {
  throw cause.message.startsWith('Encrypted') ? new UserError('importing.errors.locked') : damaged(cause);
}

async function readZip(bytes: Uint8Array, reading: Reading, pace: Pace, depth: number) {
  if (depth > MOST_ZIPS_DEEP) throw otherKind();
  const zip = await JSZip.loadAsync(bytes).catch(unopened);
  const listed = listZip(bytes).filter(holdsPlaces);
  checkSize(listed.reduce((sum, { size }) => sum + size, reading.unpackedBytes));
  const checksums = new Set(listed.map(({ checksum }) => checksum));

  const tables = zip.file(TABLE_FILE).filter(({ name }) => !MAC_LITTER.test(name)).length;
  reading.tables += tables;
  let understood = tables > 0;
  const entries = zip.file(PLACES_FILE).filter(holdsPlaces);
  for (const [index, entry] of entries.entries()) {
    const stretch = stretchOf(pace, index / entries.length, (index + 1) / entries.length);
    const inner = await readZipEntry(entry, MOST_BYTES - reading.unpackedBytes).catch(unopened);
    if (!inner) throw tooLarge();
    reading.unpackedBytes += inner.length;

    let checksum = 0;
    await forEachPiece(inner, stretch, (piece) => (checksum = crc32(piece, checksum)));
    if (!checksums.has(checksum)) throw damaged();

    try {
      await readBytes(inner, entry.name, reading, stretch, depth);
      understood = true;
    } catch (error) {
      // An archive may hold JSON about other things. A map that cannot be read is never passed over.
      if (!isUserError(error, 'importing.errors.otherKind') || !/\.json$/i.test(entry.name)) throw error;
    }
  }
  if (!understood) throw otherKind();
}

/** Goes by what is in a file rather than by its name, since browsers and mail apps rename things. */
async function readBytes(bytes: Uint8Array, name: string, reading: Reading, pace: Pace, depth: number): Promise<void> {
  if (isZip(bytes)) return readZip(bytes, reading, pace, depth + 1);
  if (TABLE_FILE.test(name)) return void reading.tables++;
  const text = await textOf(bytes, name, pace);
  const [first] = /\S/.exec(text) ?? [];
  if (!first) throw damaged();
  if (first === '<') return readKml(text, reading, pace);
  if (first === '{' || first === '[') return readGeoJson(text, reading, pace);
  if (!text.includes(',') || !MAPS_LINK.test(text)) throw otherKind();
  reading.tables++;
}

/** Reads a KMZ, KML or GeoJSON file, or a zip of them. Repeats and placemarks without a position are all there. */
export async function readPlacesFile(file: PickedDocument, job: Job = {}): Promise<Reading> {
  checkSize(file.size);
  const bytes = await file.read().catch(unopened);
  checkSize(bytes.length);
  const reading: Reading = { placemarks: [], links: [], tables: 0, unpackedBytes: 0 };
  await readBytes(bytes, file.name, reading, createPace(job), 0);
  return reading;
}

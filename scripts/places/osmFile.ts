import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { parser } from 'stream-json';
import Assembler from 'stream-json/Assembler';

/** A failure that the operator can put right. Its message says how. */
export class LoadError extends Error {}

export type Json = Record<string, unknown>;

export const isObject = (value: unknown): value is Json =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const EXPECTED = 'Expected Overpass JSON, GeoJSON or a GeoJSON sequence.';
const GZIP = '\x1f\x8b';
const RECORD_SEPARATOR = '\x1e';
const LISTS = ['elements', 'features'];
const RECORD_TYPES = ['Feature', 'node', 'way', 'relation'];

const OTHER_FORMATS: [start: RegExp, advice: string][] = [
  [/OSMHeader/, 'This is a PBF file. Convert it with osmium first, as docs/places.md shows.'],
  [/^(PK|BZh)/, 'This is a zip or bzip2 archive. Unpack it first; gzip needs no unpacking.'],
  [/^(\xef\xbb\xbf)?\s*</, 'This is XML or a web page. Ask Overpass for [out:json], or convert it with osmium export.'],
];

async function* textOf(bytes: AsyncIterable<Buffer>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const piece of bytes) yield decoder.decode(piece, { stream: true }).replaceAll(RECORD_SEPARATOR, '');
}

async function tokensOf(path: string, onBytes: (count: number) => void): Promise<Readable> {
  const start = (await buffer(createReadStream(path, { end: 63 }))).toString('latin1');
  const zipped = start.startsWith(GZIP);
  const advice = OTHER_FORMATS.find(([pattern]) => pattern.test(start))?.[1];
  if (advice) throw new LoadError(advice);
  // A failure anywhere destroys the last stream, so whoever reads the tokens hears of it.
  const ignore = () => undefined;
  const file = createReadStream(path);
  const bytes = zipped ? pipeline(file, createGunzip(), ignore) : file;
  const tokens = pipeline(bytes, textOf, parser({ jsonStreaming: true, streamValues: false }), ignore);
  file.on('data', (piece) => onBytes(piece.length));
  return tokens;
}

function explain(error: NodeJS.ErrnoException): string {
  if (error instanceof LoadError) return error.message;
  if (error.code === 'ENOENT') return 'There is no such file.';
  if (error.code === 'EISDIR') return 'This is a folder. Name the files in it.';
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') return 'This is not UTF-8 text. Save it as UTF-8.';
  if (error.code?.startsWith('Z_')) return 'This gzip file is damaged or cut short. Download it again.';
  return error.code ? error.message : `This is not valid JSON, or it is cut short (${error.message}). ${EXPECTED}`;
}

/** The elements or features of a file, one at a time, however large it is. */
export async function* readRecords(path: string, onBytes: (count: number) => void): AsyncGenerator<Json> {
  const json = new Assembler();
  let records = 0;
  try {
    for await (const token of await tokensOf(path, onBytes)) {
      json.consume(token);
      if (token.name !== 'endObject') continue;
      const { current, depth } = json;
      if (Array.isArray(current) && (depth === 1 || (depth === 2 && LISTS.includes(String(json.path[0]))))) {
        records++;
        yield current.pop();
      } else if (depth === 0) {
        if (RECORD_TYPES.includes(current.type)) {
          records++;
          yield current;
        } else if (!LISTS.some((list) => Array.isArray(current[list]))) throw new LoadError(EXPECTED);
        // Overpass answers a query that ran out of time or memory with the part it had, and a remark.
        else if (/error/i.test(current.remark ?? '')) {
          throw new LoadError(
            `Overpass stopped early, so places are missing: "${current.remark}" Ask for a smaller area.`,
          );
        }
      }
    }
  } catch (cause) {
    const where = records > 0 ? `${path}, after record ${records}` : path;
    throw new LoadError(`${where}: ${explain(cause as Error)}`, { cause });
  }
}

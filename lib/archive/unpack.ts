import JSZip from 'jszip';
import { UserError } from '@/lib/base/errors';
import type { Pace } from '@/lib/base/pacing';
import { readZipEntry } from '@/lib/base/zipEntries';
import type { PickedDocument } from '@/lib/device/documents';
import { CHECKSUMS_FILE, JOURNAL_FILE, MEGABYTE, type Digest, type Journal } from './format';
import { openJournal, readJournal } from './journalJson';

// Each is far above anything that Export writes.
const MOST_MEGABYTES = { archive: 200, text: 100, photo: 20 };

export interface Archive {
  journal: Journal;
  /** Refuses a file that is not exactly as it was exported. */
  readPhoto(name: string): Promise<Uint8Array>;
}

function damaged(cause?: unknown): never {
  throw new UserError('archive.refused.damaged', {}, { cause });
}

async function loadZip({ size, read }: PickedDocument): Promise<JSZip> {
  const most = MOST_MEGABYTES.archive;
  if (size > most * MEGABYTE) throw new UserError('archive.refused.tooLarge', { most });
  const bytes = await read();
  if (bytes.length > 0 && String.fromCharCode(bytes[0], bytes[1]) !== 'PK')
    throw new UserError('archive.refused.foreign');
  return JSZip.loadAsync(bytes).catch(damaged);
}

/** A computer may unzip a download by itself. Zipped again, the same files lie inside a folder. */
function filesBesideJournal(zip: JSZip): Map<string, JSZip.JSZipObject> {
  const entries = Object.values(zip.files);
  const journals = entries.filter(({ name }) => name.split(/[\\/]/).at(-1) === JOURNAL_FILE);
  if (journals.length !== 1)
    throw new UserError(journals.length === 0 ? 'archive.refused.foreign' : 'archive.refused.several');
  const root = journals[0].name.slice(0, -JOURNAL_FILE.length);
  return new Map(
    entries
      .filter(({ name }) => name.startsWith(root))
      .map((entry) => [comparable(entry.name.slice(root.length)), entry]),
  );
}

/** macOS takes accents apart, and some Windows tools turn the slashes round. */
const comparable = (name: string) => name.normalize('NFC').replace(/\\/g, '/');

export async function openArchive(document: PickedDocument, digest: Digest, pace: Pace): Promise<Archive> {
  const entries = filesBesideJournal(await loadZip(document));
  const decoder = new TextDecoder();

  async function read(name: string, mostMegabytes: number): Promise<Uint8Array> {
    await pace();
    const entry = entries.get(comparable(name)) ?? damaged();
    return (await readZipEntry(entry, mostMegabytes * MEGABYTE).catch(damaged)) ?? damaged();
  }

  const journalBytes = await read(JOURNAL_FILE, MOST_MEGABYTES.text);
  const json = openJournal(decoder.decode(journalBytes));

  const lines = decoder.decode(await read(CHECKSUMS_FILE, MOST_MEGABYTES.text)).split(/\r?\n/);
  const checksums = new Set(lines);
  const verified = async (name: string, bytes: Uint8Array) =>
    checksums.has(`${await digest(bytes)}  ${name}`) ? bytes : damaged();

  await verified(JOURNAL_FILE, journalBytes);
  return {
    journal: await readJournal(json, pace),
    readPhoto: async (name) => verified(name, await read(name, MOST_MEGABYTES.photo)),
  };
}

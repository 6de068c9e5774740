import { breathe } from '@/lib/base/async';
import { chunk } from '@/lib/base/collections';
import { Cancelled, UserError } from '@/lib/base/errors';
import { clip, tidy } from '@/lib/base/text';
import type { AddressBook } from '@/lib/device/contacts';
import { invoke, needRemote } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { readFollowedIds } from './cache';
import { refreshFriends } from './follows';
import { emailForms } from './pastedContacts';
import { phoneForms } from './phone';
import { inWords } from './server';
import { keepMatches } from './suggestions';
import type { ContactMatch } from './tables';

export interface ContactCheck {
  book: AddressBook;
  /** The ISO code of the country that local numbers belong to. */
  country: string;
  sha256(text: string): Promise<string>;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export interface CheckOutcome {
  checked: number;
  /** Contacts with no number or address that could be read. */
  skipped: number;
  matches: ContactMatch[];
}

interface BucketEntry {
  hash: string;
  userId: string;
  handle: string;
  displayName: string;
}

type Source = Pick<ContactMatch, 'contactName' | 'matchedBy'>;

const PREFIX_LENGTH = 5;
// These two are the server's limits.
const PREFIXES_A_DAY = 50_000;
const PREFIXES_A_REQUEST = 5000;

// Android binds each contact of a read as an SQL variable, and older versions allow 999.
const CONTACTS_A_READ = 500;
const HASHES_A_BREATH = 250;
const HASHING_SHARE = 0.85;
const LONGEST_NAME = 100;

const tooMany = () => new UserError('people.contacts.tooMany', { most: PREFIXES_A_DAY });

async function hashBook({ book, country, sha256, onProgress }: ContactCheck) {
  const total = await book.count();
  if (total > PREFIXES_A_DAY) throw tooMany();
  const sources = new Map<string, Source>();
  const counts = { checked: 0, skipped: 0 };

  for (let offset = 0; offset < total; offset += CONTACTS_A_READ) {
    const forms = (await book.read(offset, CONTACTS_A_READ)).flatMap(({ name, phones, emails }) => {
      const own = [...phones.flatMap((phone) => phoneForms(phone, country)), ...emails.flatMap(emailForms)];
      counts[own.length > 0 ? 'checked' : 'skipped']++;
      return own.map((form) => ({ form, name }));
    });
    if (sources.size + forms.length > PREFIXES_A_DAY) throw tooMany();

    for (const batch of chunk(forms, HASHES_A_BREATH)) {
      await breathe();
      const hashes = await Promise.all(batch.map(({ form }) => sha256(form)));
      batch.forEach(({ form, name }, index) => {
        const contactName = sources.get(hashes[index])?.contactName || name;
        sources.set(hashes[index], { contactName, matchedBy: form.includes('@') ? 'email' : 'phone' });
      });
    }
    onProgress?.(Math.min(1, (offset + CONTACTS_A_READ) / total) * HASHING_SHARE);
  }
  return { sources, counts };
}

/** Sorted, so that their order does not say which of them belong to one contact. */
async function fetchBuckets(services: Services, hashes: Iterable<string>): Promise<BucketEntry[]> {
  const all = [...new Set(Array.from(hashes, (hash) => hash.slice(0, PREFIX_LENGTH)))].sort();
  const replies = await Promise.all(
    chunk(all, PREFIXES_A_REQUEST).map((prefixes) =>
      invoke<{ entries: BucketEntry[] }>(needRemote(services), 'match-contacts', { prefixes }),
    ),
  ).catch(inWords);
  return replies.flatMap(({ entries }) => entries);
}

function matchesAmong(entries: BucketEntry[], sources: Map<string, Source>): ContactMatch[] {
  const matches = new Map<string, ContactMatch>();
  for (const { hash, userId: id, handle, displayName } of entries) {
    const source = sources.get(hash);
    if (!source || matches.get(id)?.matchedBy === 'email') continue;
    const contactName = clip(tidy(source.contactName), LONGEST_NAME);
    // No avatar: fetching it would tell the server who matched.
    matches.set(id, { id, handle, displayName, avatarKey: null, ...source, contactName });
  }
  return [...matches.values()].sort((a, b) => a.contactName.localeCompare(b.contactName));
}

/** Finds the contacts who have an account and are not followed yet. Only prefixes of hashes leave the phone. */
export async function checkContacts(services: Services, check: ContactCheck): Promise<CheckOutcome> {
  const { accountId } = services.identity;
  const { sources, counts } = await hashBook(check);
  if (sources.size === 0) throw new UserError('people.contacts.nothingToCheck');
  const [entries] = await Promise.all([fetchBuckets(services, sources.keys()), refreshFriends(services)]);

  return services.db.write(async (tx) => {
    if (tx.identity.accountId !== accountId) throw new Cancelled();
    const followed = new Set(await readFollowedIds(tx));
    const matches = matchesAmong(entries, sources).filter(({ id }) => !followed.has(id));
    await keepMatches(tx, matches);
    return { ...counts, matches };
  });
}

import type { AddressBook, SavedContact } from '@/lib/device/contacts';
import { withPlainDigits } from './phone';

const EMAIL = /[^\s<>()[\],;:"'@|][^\s<>()[\],;:"@|]{0,63}@[\p{L}\d.-]{1,250}\.[\p{L}\d-]{2,63}/u;
const NUMBER = /\(?\+? ?\d(?:[-\d ()./·−\u2010-\u2015]{3,400}\d)(?: ?(?:x|ext\.?|#) ?\d+)?/u;
const ADDRESS = new RegExp(`(${EMAIL.source})|${NUMBER.source}`, 'giu');
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const MOST_DIGITS = 19;

/** An address as it is hashed, without the name or brackets that may be saved around it. */
export const emailForms = (raw: string): string[] => {
  const address = EMAIL.exec(raw.replace(INVISIBLE, ''))?.[0];
  return address ? [address.toLowerCase()] : [];
};

const nameIn = (text: string) =>
  text.replace(/\b(?:mailto|tel):|[\s<>()[\],;:"|]+/gi, ' ').replace(/^[-–'. ]+|[-–'. ]{1,9}$/g, '');

/** Too many digits for one number means several, so it is cut at ever less certain gaps until the parts fit. */
function numbersIn(run: string, [gap, ...lessCertain]: RegExp[] = [/\//, / (?=[(0])/, / /]): string[] {
  if (!gap || run.replace(/\D/g, '').length <= MOST_DIGITS) return [run];
  return run.split(gap).flatMap((part) => numbersIn(part, lessCertain));
}

/** A line is one person, unless a comma and a new name start another, as in an e-mail's "To". */
function contactsOn(line: string): SavedContact[] {
  const text = withPlainDigits(line).replace(INVISIBLE, '');
  let contact: SavedContact = { name: '', phones: [], emails: [] };
  const contacts = [contact];
  let readTo = 0;
  for (const { 0: address, 1: email, index } of text.matchAll(ADDRESS)) {
    const before = text.slice(readTo, index);
    const name = nameIn(before);
    if (name && readTo > 0 && /[,;]/.test(before)) contacts.push((contact = { name, phones: [], emails: [] }));
    contact.name ||= name;
    if (email) contact.emails.push(email);
    else contact.phones.push(...numbersIn(address));
    readTo = index + address.length;
  }
  contact.name ||= nameIn(text.slice(readTo));
  return contacts;
}

const cardAsLine = (card: string) =>
  Array.from(card.matchAll(/^(?:\w+\.)?(?:FN|TEL|EMAIL)\b[^:\n]*:(.*)/gim), ([, value]) => value).join('\t');

/** Pasted text as an address book: a list, rows of a spreadsheet, or vCards. */
export function pastedContacts(pasted: string): AddressBook {
  const cards = pasted.split(/^BEGIN:VCARD/im).slice(1);
  const entries = cards.length > 0 ? cards : pasted.split(/[\r\n]+/).filter((line) => line.trim());
  return {
    count: async () => entries.length,
    read: async (offset, limit) =>
      entries
        .slice(offset, offset + limit)
        .flatMap((entry) => contactsOn(entries === cards ? cardAsLine(entry) : entry)),
  };
}

import fc from 'fast-check';
import { emailForms, pastedContacts } from '@/lib/people/pastedContacts';
import { phoneForms } from '@/lib/people/phone';

async function read(text: string) {
  const contacts = await pastedContacts(text).read(0, Infinity);
  return contacts.map(({ name, phones, emails }) => [
    name,
    ...phones.flatMap((phone) => phoneForms(phone, 'GB')),
    ...emails.flatMap(emailForms),
  ]);
}

const MARA = ['Mara Lind', '+447700900123', 'mara@example.com'];
const THEO = ['Théo O’Neil', 'theo@example.org'];

test.each([
  ['lines', 'Mara Lind 07700 900123 mara@example.com\nThéo O’Neil theo@example.org'],
  ['a spreadsheet', '\ufeffMara Lind\t+44 7700 900123\tMara@Example.com\r\n\r\nThéo O’Neil\t\ttheo@example.org\r\n'],
  ['CSV', '"Mara","Lind","(07700) 900-123","mara@example.com"\nThéo,O’Neil,,theo@example.org'],
  ['an e-mail’s To', 'Mara Lind 07700900123 <mara@example.com>; "Théo O’Neil" <theo@example.org>'],
  ['notes', '- Mara Lind: 07700 900123 ext. 12345 or mailto:mara@example.com.\ntheo@example.org (Théo O’Neil)'],
  [
    'vCards',
    `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Mara Lind\r\nBDAY:1990-01-02\r\nTEL;TYPE=CELL:+44 7700 900123\r\nitem1.EMAIL:mara@example.com\r\nEND:VCARD
BEGIN:VCARD\r\nFN:Théo O’Neil\r\nEMAIL;TYPE=HOME:theo@example.org\r\nEND:VCARD`,
  ],
])('the same people pasted as %s', async (_, text) => expect(await read(text)).toEqual([MARA, THEO]));

test.each([
  '07700900123 07700900124',
  '07700 900123, 07700 900124',
  '07700 900123 / 07700 900124',
  '07700 900123 07700 900124',
  '+44 7700 900123 +44 7700 900124',
  '٠٧٧٠٠ ٩٠٠١٢٣; \u202a07700\u00a0900124\u202c',
])('two numbers on a line: %s', async (text) =>
  expect(await read(text)).toEqual([['', '+447700900123', '+447700900124']]),
);

test('an address keeps its digits, apostrophe and plus', () => {
  expect(emailForms(" \u202a12345678.O'Neil+food@Example.co.uk ")).toEqual(["12345678.o'neil+food@example.co.uk"]);
  expect(emailForms('not an address')).toEqual([]);
});

test('any text can be read', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (noise) => {
      expect(await read(`${noise}\nThéo O’Neil theo@example.org`)).toContainEqual(THEO);
    }),
    { seed: 8 },
  ));

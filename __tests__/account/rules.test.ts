import fc from 'fast-check';
import {
  checked,
  codeRule,
  emailRule,
  handleRule,
  newPasswordRule,
  problemWith,
  suggestHandle,
} from '@/lib/account/rules';

test.each(['mara', '@Mara ', ' @ MARA', '＠Ｍａｒａ', '\u202a@mara\u202c'])('the handle %j means mara', (typed) => {
  expect(checked(handleRule, typed)).toBe('mara');
});

test.each([
  ['ma', 'handleLength'],
  ['m'.repeat(21), 'handleLength'],
  ['mara eats', 'handleCharacters'],
  ['mára', 'handleCharacters'],
  ['ma@ra', 'handleCharacters'],
])('the handle %j is refused with its reason', (typed, reason) => {
  expect(problemWith(handleRule, typed)).toBe(`account.invalid.${reason}`);
});

test('any handle that passes is one that the server stores, and a suggestion never has a bad character', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^ ?@?\w{0,24}\s?$/));
  fc.assert(
    fc.property(typed, (text) => {
      expect(problemWith(handleRule, text) === null).toBe(/^[a-z0-9_]{3,20}$/.test(handleRule.read(text)));
      expect(suggestHandle(text)).toMatch(/^[a-z0-9_]{0,20}$/);
    }),
    { seed: 4 },
  );
  expect(suggestHandle('Inês d’Ávila')).toBe('ines_davila');
});

test('an address is read as people paste it', () => {
  expect(checked(emailRule, ' Mara+food@Example.com\u200b\n')).toBe('mara+food@example.com');
  for (const typed of ['', 'mara', 'mara@example', 'mara@example..com', 'ma ra@example.com'])
    expect(problemWith(emailRule, typed)).toBe('account.invalid.email');
});

test('a password is taken exactly, and its limit is in bytes', () => {
  expect(checked(newPasswordRule, ' two words ')).toBe(' two words ');
  expect(problemWith(newPasswordRule, 'seven77')).toBe('account.invalid.passwordShort');
  expect(problemWith(newPasswordRule, 'é'.repeat(37))).toBe('account.invalid.passwordLong');
});

test.each(['048213', '048 213', '048-213\n', 'Sent 10:42. Your code is 048213.', '٠٤٨٢١٣', '０４８２１３', '0482139'])(
  'the code %j is 048213',
  (typed) => expect(codeRule.read(typed)).toBe('048213'),
);

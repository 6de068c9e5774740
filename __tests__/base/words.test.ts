import { addDays, longDate, recentDate, timeAgo } from '@/lib/base/dates';
import { derivedId, isId } from '@/lib/base/ids';
import { dotted, fold, sentenceWith } from '@/lib/base/text';
import { formatDistance } from '@/lib/places/distance';
import { t } from '@/locales';

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-01', 'Friday'],
  ['2026-12-31', '31 Dec 2026'],
  ['2027-01-08', '8 Jan'],
])('on 7 January 2027, %s reads as %s', (date, words) => {
  expect(recentDate(date, '2027-01-07')).toBe(words);
});

test('dates count by the calendar', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(longDate('2027-01-07', '2027-06-01')).toBe('Thursday 7 January');
  expect([-5, 59, 60, 1440].map((minutes) => timeAgo(0, minutes * 60_000))).toEqual([
    'just now',
    '59 min ago',
    '1 h ago',
    '1 day ago',
  ]);
});

test.each([
  ['  Phở   BÒ ', 'pho bo'],
  ['İstanbul Straße', 'istanbul strasse'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['パン', 'パン'],
  ['김치', '김치'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('derived ids never change, because stored rows depend on them', () => {
  expect(derivedId('list', 'starter')).toBe('818b468d-fb85-8025-87d7-1b63b2f1262a');
  const ids = Array.from({ length: 20_000 }, (_, index) => derivedId('entry', String(index)));
  expect(new Set(ids.filter(isId)).size).toBe(ids.length);
});

test('distances are as exact as is useful', () => {
  expect([850, 999.6, 2440, 99_960, 11_153_000].map(formatDistance)).toEqual([
    '850 m',
    '1.0 km',
    '2.4 km',
    '100 km',
    '11,153 km',
  ]);
});

test('a right-to-left name is isolated from the line around it, and other text is left as typed', () => {
  expect(dotted('مريم', null, 'Today')).toBe('\u200e\u2068مريم\u2069 · Today');
  expect(t('lists.tip', { name: 'נועה', message: '<b>&$t(common.ok) {{name}} $&' })).toBe(
    'From \u200e\u2068נועה\u2069: <b>&$t(common.ok) {{name}} $&',
  );
});

test('a search shows the sentence that it found', () => {
  expect(sentenceWith('Busy room. The Crème brûlée sang! Go early.', 'ramen brulee')).toBe('The Crème brûlée sang!');
});

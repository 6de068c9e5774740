import fc from 'fast-check';
import { hasCorpus } from '@/dev/corpus';
import { corpusHours, disagreement, ORDINARY_MONDAY } from '@/dev/hoursOracle';
import { timeOf } from '@/lib/places/wallClock';
import { weeklyHours } from '@/lib/places/weeklyHours';
import { usualHours } from '@/scripts/places/usualHours';

const convert = (text) => usualHours(text, ORDINARY_MONDAY);
const inWords = (hours) =>
  weeklyHours(hours)
    .filter(({ times }) => times.length > 0)
    .map(({ label, times }) => `${label} ${times.join(', ')}`)
    .join('; ');

test.each([
  ['24/7', 'Mon–Sun Open 24 hours'],
  ['Fr 19:00-02:00; Su 20:00-01:00', 'Fri 19:00–02:00; Sun 20:00–01:00'],
  ['Sa 18:00-26:00', 'Sat 18:00–02:00'],
  ['Mo-Su 12:00-24:00; Tu off', 'Mon 12:00–00:00; Wed–Sun 12:00–00:00'],
  ['Mon-Fri 9am-5pm', 'Mon–Fri 09:00–17:00'],
  ['Mo-Fr 09:00-17:00; PH off', 'Mon–Fri 09:00–17:00'],
  ['Mo-Fr 09:00-17:00, PH 10:00-23:00', 'Mon–Fri 09:00–17:00'],
  ['PH,Sa,Su 10:00-16:00', 'Sat–Sun 10:00–16:00'],
  ['Mo-Su 10:00-16:00; Su,PH off', 'Mon–Sat 10:00–16:00'],
  ['Mo-Fr 09:00-17:00; SH Mo-Fr 10:00-12:00; PH,SH off; PH -1 day 09:00-12:00', 'Mon–Fri 09:00–17:00'],
  ['Mo-Su 11:00-23:00; Dec 24-26 off; Jan 01 14:00-23:00; easter off', 'Mon–Sun 11:00–23:00'],
  ['Mo-Su 11:00-23:00; Nov 10 off', 'Mon–Sun 11:00–23:00'],
])('%s is %s', (text, words) => {
  expect(inWords(convert(text))).toBe(words);
});

test.each([
  'May-Sep: Mo-Su 11:00-22:00',
  'Mo-Su 11:00-22:00; Aug off',
  'Mo-Fr 11:00-22:00; Su[1] 10:00-14:00',
  'Mo-Su 11:00-22:00; Mo[-1] off',
  'week 01-53/2 Fr 09:00-12:00',
  'Tu-Su 18:00+',
  'Mo-Su 08:00-sunset',
  '"by appointment"',
  'PH 10:00-12:00',
  'closed',
  'when the chef feels like it',
])('%s stays unknown', (text) => {
  expect(convert(text)).toBeNull();
});

test('isOpenAt agrees with opening_hours on any weekly rules', () => {
  const day = fc.constantFrom('Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su');
  const time = fc.integer({ min: 0, max: 47 }).map((half) => timeOf(half * 30));
  const rule = fc
    .tuple(day, day, fc.constantFrom('', ',PH'), time, time)
    .map(([first, last, holiday, open, close]) => `${first}-${last}${holiday} ${open}-${close}`);
  fc.assert(
    fc.property(fc.array(rule, { minLength: 1, maxLength: 4 }), fc.constantFrom('; ', ', '), (rules, separator) => {
      const text = rules.join(separator);
      expect(disagreement(text, convert(text))).toBeUndefined();
    }),
    { seed: 3, numRuns: 200 },
  );
});

if (hasCorpus) {
  // `npm run bench -- hours` reads every one.
  test('95% of a sample of real hours convert, and agree with opening_hours all week', () => {
    const sample = corpusHours().filter((_, index) => index % 8 === 0);
    const converted = sample.map((text) => [text, convert(text)]).filter(([, hours]) => hours);
    expect(converted.length / sample.length).toBeGreaterThanOrEqual(0.95);
    expect(converted.filter(([text, hours]) => disagreement(text, hours))).toEqual([]);
  });
}

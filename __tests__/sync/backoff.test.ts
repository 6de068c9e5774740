import fc from 'fast-check';
import { afterRefusal, waitLeft } from '@/lib/sync/backoff';

const HOUR = 3_600_000;

test('waits double up to half an hour, and end after 24 hours', () => {
  const waits = [];
  let now = 0;
  for (let trouble = afterRefusal(undefined, now); !trouble.reason; trouble = afterRefusal(trouble, now)) {
    waits.push(waitLeft(trouble, now));
    now += waits.at(-1);
  }

  expect(waits.slice(0, 4)).toEqual([2_000, 4_000, 8_000, 16_000]);
  expect(Math.max(...waits)).toBe(HOUR / 2);
  expect(now).toBeGreaterThanOrEqual(24 * HOUR);
  expect(now).toBeLessThan(24.5 * HOUR);
});

test('whatever the clock does between a few dozen refusals, the change neither fails nor waits long', () => {
  const times = fc.array(fc.integer({ min: 0, max: 2 ** 42 }), { minLength: 2, maxLength: 40 });
  fc.assert(
    fc.property(times, ([now, ...refusals]) => {
      const trouble = refusals.reduce((before, at) => afterRefusal(before, at), undefined);
      expect(waitLeft(trouble, now)).toBeLessThanOrEqual(HOUR / 2);
    }),
    { seed: 1 },
  );
});

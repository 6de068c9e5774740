import { meanDifference } from '@/dev/likeness';
import { seededRandom } from '@/dev/random';
import { imageOf, pixelsOf, plate } from '@/dev/testPhotos';
import { FILTERS } from '@/lib/photos/edits';
import { surveyOf } from '@/lib/photos/pixels/filters/survey';
import { filtered } from '@/lib/photos/pixels/jobs';
import { colourAt, paint, repaint } from './paint';

const apply = (filter, image) => filtered(image, filter, surveyOf(image));
const saturation = (colour) => 1 - Math.min(...colour) / Math.max(...colour);

/** Black to white from left to right, over a strip of muted green. */
const ramp = paint(256, 100, (x, y) => (y < 90 ? [x, x, x] : [100, 140, 90]));

test('Magic stretches a dull photo to black and white', () => {
  const result = apply(
    'magic',
    repaint(ramp, (colour) => colour.map((level) => 50 + level / 2)),
  );
  expect(Math.max(...colourAt(result, 0, 0))).toBeLessThan(5);
  expect(Math.min(...colourAt(result, 255, 0))).toBeGreaterThan(250);
});

test('Magic takes at least half of a lamp’s yellow out of a grey', () => {
  const yellowed = repaint(ramp, ([red, green, blue]) => [red, green * 0.95, blue * 0.8]);
  expect(saturation(colourAt(apply('magic', yellowed), 200, 0))).toBeLessThan(
    saturation(colourAt(yellowed, 200, 0)) / 2,
  );
});

test('Magic livens muted colours and leaves greys grey', () => {
  const result = apply('magic', ramp);
  expect(saturation(colourAt(result, 0, 95))).toBeGreaterThan(1.2 * saturation(colourAt(ramp, 0, 95)));
  expect(saturation(colourAt(result, 128, 0))).toBe(0);
});

test('Ambiance lifts shadows, warms the middle and keeps black and white', () => {
  const [black, shadow, middle, white] = [0, 40, 128, 255].map((x) => colourAt(apply('ambiance', ramp), x, 0));
  expect(shadow[1]).toBeGreaterThan(55);
  expect(middle[0] - middle[2]).toBeGreaterThan(15);
  expect([...black, ...white]).toEqual([0, 0, 0, 255, 255, 255]);
});

test('Sharpen steepens an edge in both directions, and leaves flat areas alone', () => {
  const result = apply(
    'sharpen',
    paint(40, 40, (x, y) => Array(3).fill(x < 20 && y < 20 ? 100 : 160)),
  );
  const along = [0, 10, 19, 20, 30, 39];
  expect(along.map((x) => colourAt(result, x, 5)[0])).toEqual([100, 100, 80, 180, 160, 160]);
  expect(along.map((y) => colourAt(result, 5, y)[2])).toEqual([100, 100, 80, 180, 160, 160]);
});

test('Dehaze recovers a photo from under a tinted veil that thickens to one side', () => {
  const { below } = seededRandom(2);
  const clear = paint(200, 150, () => [below(256), below(256), below(256)]);
  const hazy = repaint(clear, (colour, x) =>
    colour.map((level, channel) => level + ([215, 220, 235][channel] - level) * (0.3 + x / 1500)),
  );
  expect(meanDifference(apply('dehaze', hazy), clear)).toBeLessThan(meanDifference(hazy, clear) / 4);
});

describe.each(FILTERS)('%s', (filter) => {
  test('never wraps a level round: like colours stay alike', () => {
    const { below } = seededRandom(5);
    const rows = Array.from({ length: 200 }, () => [below(256), below(256)]);
    const result = apply(
      filter,
      paint(256, 200, (x, y) => [rows[y][0], rows[y][1]].toSpliced(y % 3, 0, x)),
    );
    const steps = result.data.map((level, byte) => (byte % 1024 < 4 ? 0 : Math.abs(level - result.data[byte - 4])));
    expect(steps.reduce((most, step) => Math.max(most, step))).toBeLessThan(20);
  });

  test('takes a single pixel, a single row, and plain black or white', () => {
    for (const [width, height, level] of [
      [1, 1, 0],
      [1, 1, 255],
      [9, 1, 0],
      [1, 9, 255],
    ]) {
      const plain = paint(width, height, () => [level, level, level]);
      expect(meanDifference(apply(filter, plain), plain)).toBeLessThan(1);
    }
  });

  test('looks the same at full size as in the preview', async () => {
    const large = await pixelsOf(plate(3, 1600, 1200));
    const small = await pixelsOf(imageOf(large).resize(800));
    const saved = await pixelsOf(imageOf(filtered(large, filter, surveyOf(small))).resize(800));
    expect(meanDifference(saved, apply(filter, small))).toBeLessThan(0.5);
  });
});

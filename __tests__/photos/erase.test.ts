import fc from 'fast-check';
import { psnrInside, textureKept } from '@/dev/likeness';
import { seededRandom } from '@/dev/random';
import { trailMask } from '@/lib/photos/pixels/brush';
import { erase } from '@/lib/photos/pixels/erase';
import { packed } from '@/lib/photos/pixels/image';
import { paint, repaint } from './paint';

const dab = (image, x, y, width) => trailMask({ points: [{ x, y }], width }, image);
const withObject = (image, mask, colour = [255, 0, 255]) =>
  repaint(image, (ground, x, y) => (mask[y * image.width + x] ? colour : ground));

test('an object on a grainy cloth gives way to grain, not to a smear', () => {
  const { below } = seededRandom(1);
  const cloth = paint(300, 300, () =>
    [150, 110, 70].map(
      (
        (grain) => (level) =>
          level + grain
      )(below(40)),
    ),
  );
  const mask = dab(cloth, 150, 150, 90);
  const erased = erase(withObject(cloth, mask), mask);
  expect(psnrInside(mask, cloth, erased)).toBeGreaterThan(22);
  expect(textureKept(mask, cloth, erased)).toBeGreaterThan(0.75);
});

test('an edge that runs behind the object carries on across it', () => {
  const table = paint(300, 300, (_, y) => (y < 140 ? [230, 225, 215] : [90, 50, 30]));
  const mask = dab(table, 150, 150, 90);
  expect(psnrInside(mask, table, erase(withObject(table, mask), mask))).toBeGreaterThan(30);
});

test('a plate that the stroke only touches does not bleed into the table', () => {
  const table = paint(300, 300, (x, y) => (Math.hypot(x - 260, y - 150) < 100 ? [250, 250, 250] : [120, 70, 40]));
  const mask = dab(table, 120, 150, 80);
  expect(psnrInside(mask, table, erase(withObject(table, mask), mask))).toBeGreaterThan(24);
});

test('whatever the image and the stroke, nothing outside it changes and nothing under it shows through', () => {
  const side = fc.integer({ min: 1, max: 70 });
  const point = fc.record({ x: fc.integer({ min: -10, max: 80 }), y: fc.integer({ min: -10, max: 80 }) });
  const trails = fc.record({
    points: fc.array(point, { minLength: 1, maxLength: 4 }),
    width: fc.integer({ min: 1, max: 90 }),
  });
  fc.assert(
    fc.property(side, side, trails, (width, height, trail) => {
      const { below } = seededRandom(width);
      const image = paint(width, height, () => [below(256), below(256), below(256)]);
      const mask = trailMask(trail, image);
      const before = packed(image).slice();

      const erased = packed(erase(image, mask));
      const other = packed(erase(withObject(image, mask), mask));

      expect(erased.every((pixel, at) => pixel === (mask[at] ? other[at] : before[at]) && pixel >>> 24 === 255)).toBe(
        true,
      );
      expect(packed(image).every((pixel, at) => pixel === before[at])).toBe(true);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('any byte but 0 marks the mask, and a mask of the wrong size is refused', () => {
  const image = paint(40, 40, (x, y) => [x * 6, y * 6, 0]);
  const mask = dab(image, 20, 20, 10);
  expect(
    erase(
      image,
      mask.map((flag) => flag * 255),
    ),
  ).toEqual(erase(image, mask));
  expect(() => erase(image, mask.subarray(1))).toThrow('one byte for each pixel');
});

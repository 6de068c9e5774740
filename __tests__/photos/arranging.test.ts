import { fitWithin } from '@/lib/device/jpegSizes';
import { cornerOf, edgeSpeed, layOutGrid, slotAt } from '@/lib/photos/gridLayout';
import { PICTURE_SIZES } from '@/lib/photos/store';
import { withinBounds, zoomAbout } from '@/lib/photos/zoom';

test.each([
  ['a 12 MP photo', [4032, 3024], [2048, 1536], [720, 540]],
  ['a portrait', [3024, 4032], [1536, 2048], [540, 720]],
  ['a panorama', [16000, 3200], [2048, 410], [1394, 279]],
  ['a sliver', [9000, 1], [2048, 1], [1440, 1]],
  ['a tiny picture', [40, 30], [40, 30], [40, 30]],
])('the two copies of %s', (_, [width, height], ...expected) => {
  expect(PICTURE_SIZES.map((size) => Object.values(fitWithin({ width, height }, size)))).toEqual(expected);
});

test('the middle of each tile finds its slot, and a finger off the side finds the nearest', () => {
  const grid = layOutGrid(358, 8, 30);
  expect(grid).toMatchObject({ tile: 114, height: 1212 });
  for (let slot = 0; slot < 30; slot++) {
    const { x, y } = cornerOf(grid, slot);
    expect(slotAt(grid, { x: x + 57, y: y + 57 })).toBe(slot);
  }
  expect([slotAt(grid, { x: -50, y: -50 }), slotAt(grid, { x: 500, y: 130 })]).toEqual([0, 5]);
});

test('the grid scrolls only at its edges, and faster the nearer', () => {
  const speeds = [-100, 0, 50, 300, 550, 600, 700].map((y) => edgeSpeed(y, 600));
  expect(speeds.map(Math.sign)).toEqual([-1, -1, -1, 0, 1, 1, 1]);
  expect(speeds[5]).toBeGreaterThan(speeds[4]);
  expect(speeds[6]).toBe(speeds[5]);
});

test('zooming keeps the point under the fingers still', () => {
  const before = { scale: 2, x: 30, y: -10 };
  const underFingers = ({ scale, x, y }) => [(100 - x) / scale, (60 - y) / scale];
  expect(underFingers(zoomAbout(before, { x: 100, y: 60 }, 4))).toEqual(underFingers(before));
});

test('a zoomed photo cannot be moved off its own edges', () => {
  const screen = { width: 400, height: 800 };
  expect(withinBounds({ scale: 2, x: 999, y: 999 }, screen, 4 / 3)).toEqual({ scale: 2, x: 200, y: 0 });
  expect(withinBounds({ scale: 4, x: -999, y: -999 }, screen, 4 / 3)).toEqual({ scale: 4, x: -600, y: -200 });
  expect(withinBounds({ scale: 0.7, x: 40, y: 40 }, screen, 1 / 3)).toEqual({ scale: 1, x: 0, y: 0 });
});

import fc from 'fast-check';
import { wholeOf } from '@/lib/base/geometry';
import { hasShape, shapedCrop, SHAPES } from '@/lib/photos/editing/crop';
import { cropOf, FIRST_KIT, startDrag } from '@/lib/photos/editing/drags';
import { reduceHistory } from '@/lib/photos/editing/history';
import { handleOf, linesOf, newLayer } from '@/lib/photos/editing/lettering';
import { pointInPhoto, viewOf } from '@/lib/photos/editing/view';
import { NO_EDITS } from '@/lib/photos/edits';

const photo = { width: 2000, height: 1000 };
const stage = { width: 400, height: 400 };
const near = (values) => Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value)]));

function drag(kit, edits, from, to, size = photo) {
  const bench = { photo: size, edits: { ...NO_EDITS, ...edits }, kit: { ...FIRST_KIT, ...kit } };
  return startDrag(bench, viewOf(stage, wholeOf(size), 0, 0), from).to(to);
}

test.each([
  [0, { x: 500, y: 200 }],
  [1, { x: 500, y: 800 }],
  [2, { x: 1100, y: 800 }],
  [3, { x: 1100, y: 200 }],
])('after %i quarter turns, the top left of a crop on screen is %j of the original', (turns, corner) => {
  const view = viewOf(stage, { x: 500, y: 200, width: 600, height: 600 }, turns, 0);
  expect(pointInPhoto(view, { x: 0, y: 0 })).toEqual(near(corner));
});

test('however a crop is dragged, it is whole pixels inside the photo and keeps its shape', () => {
  const side = fc.integer({ min: 20, max: 2048 });
  const point = fc.record({ x: fc.integer({ min: -500, max: 2500 }), y: fc.integer({ min: -500, max: 2500 }) });
  const shapes = fc.constantFrom(null, ...Object.keys(SHAPES));
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      shapes,
      fc.array(fc.tuple(point, point)),
      (size, shape, drags) => {
        let edits = { crop: shape && shapedCrop(wholeOf(size), size, SHAPES[shape]) };
        for (const [from, to] of drags) edits = drag({ tool: 'crop', shape }, edits, from, to, size);
        const { x, y, width, height } = cropOf({ photo: size, edits });
        const margins = [x, y, width - 1, height - 1, size.width - x - width, size.height - y - height];
        expect(margins.filter((margin) => margin < 0 || !Number.isInteger(margin))).toEqual([]);
        expect(!shape || hasShape({ width, height }, shape)).toBe(true);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});

test('a corner moves two edges, a side one, and the middle all four', () => {
  const crop = { x: 400, y: 200, width: 900, height: 600 };
  const dragged = (x, y) => drag({ tool: 'crop' }, { crop }, { x, y }, { x: x + 100, y: y + 50 }).crop;
  expect(dragged(400, 200)).toEqual({ x: 500, y: 250, width: 800, height: 550 });
  expect(dragged(1300, 500)).toEqual({ ...crop, width: 1000 });
  expect(dragged(850, 500)).toEqual({ ...crop, x: 500, y: 250 });
});

test('a stroke that never touches the photo is no edit', () => {
  expect(drag({ tool: 'erase' }, {}, { x: 0, y: -400 }, { x: 900, y: -300 })).toEqual(NO_EDITS);
  expect(drag({ tool: 'erase' }, {}, { x: 0, y: -400 }, { x: 900, y: 300 }).eraseMasks).toHaveLength(1);
});

test('text is moved by its middle, never off the photo, and sized and turned by its handle', () => {
  const layer = newLayer({ text: 'Crisp', span: 3 }, 'red', wholeOf(photo), NO_EDITS);
  const dragged = (from, to) => drag({ tool: 'text', layer: 0 }, { textLayers: [layer] }, from, to).textLayers[0];
  expect(dragged(layer, { x: 1200, y: 5000 })).toMatchObject({ x: 1200, y: 1000 });
  const handle = handleOf(layer);
  const twiceAsFarAndAQuarterRound = { x: 1000 - 2 * (handle.y - 500), y: 500 + 2 * (handle.x - 1000) };
  expect(dragged(handle, twiceAsFarAndAQuarterRound)).toMatchObject(near({ size: 2 * layer.size, angle: 90 }));
});

test('long text breaks between words or ideographs, and loses no character', () => {
  expect(linesOf('The best custard tart that I have ever had\r\n\r\nTruly')).toEqual([
    'The best custard tart',
    'that I have ever had',
    'Truly',
  ]);
  expect(linesOf('ここのラーメンは本当に美味しい。')).toEqual(['ここのラーメンは本当に美', '味しい。']);
  const visible = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (words) => {
      expect(visible(linesOf(words.join(' ')).join(''))).toBe(visible(words.join('')));
    }),
    { seed: 6 },
  );
});

test('undo and redo walk the steps, a new edit ends redo, and a change to nothing is no step', () => {
  const filter = (name) => (edits) => ({ ...edits, filter: name });
  const after = (...actions) => {
    const { steps, at } = actions.reduce(reduceHistory, { steps: [NO_EDITS], at: 0 });
    return steps[at].filter;
  };
  expect(after(filter('magic'), filter('dehaze'), 'undo', 'undo', 'undo', 'redo')).toBe('magic');
  expect(after(filter('magic'), 'undo', filter('dehaze'), 'redo')).toBe('dehaze');
  expect(after(filter('magic'), filter('magic'), 'undo')).toBe('none');
});

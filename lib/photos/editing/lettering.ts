import { clamp, middleOf, rotated, turnedSize, type Point, type Rect, type Size } from '@/lib/base/geometry';
import { tidy } from '@/lib/base/text';
import type { PhotoEdits, TextLayer } from '@/lib/photos/edits';

export type Words = Pick<TextLayer, 'text' | 'span'>;

/** These three are multiples of the font size. */
export const LINE_HEIGHT = 1.25;
const SIDE_PADDING = 0.45;
const END_PADDING = 0.2;

const LETTERS_A_LINE = 24;
// Chinese and Japanese have no spaces, so a line may end after any of their letters, each of which is two wide.
const WIDE = '[\u3041-\u30ff\u4e00-\u9fff]';
const BREAKABLE_PIECES = new RegExp(`.*?(?: +|${WIDE}(?![、。！？」』）ー])|$)`, 'g');
const lettersIn = (text: string) => text.trimEnd().replace(new RegExp(WIDE, 'g'), '..').length;

/** The lines as typed, broken again where they would otherwise be too small to read. */
export function linesOf(typed: string): string[] {
  // XML has no way to hold control characters.
  const paragraphs = tidy(typed.replace(/[\0-\t\v-\x1f\u2028\u2029\ufffe\uffff]/g, ' ')).split(/\s*\n\s*/);
  const lines: string[] = [];
  for (const paragraph of paragraphs) {
    let line = '';
    for (const piece of paragraph.match(BREAKABLE_PIECES) ?? []) {
      if (line && piece.trim() && lettersIn(line + piece) > LETTERS_A_LINE) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    lines.push(line);
  }
  return lines;
}

/** The label's size, before it is turned. */
export const labelOf = ({ text, span, size }: Words & Pick<TextLayer, 'size'>): Size => ({
  width: size * (span + 2 * SIDE_PADDING),
  height: size * (LINE_HEIGHT * linesOf(text).length + 2 * END_PADDING),
});

/** Where the handle that sizes and turns a layer stands. */
export function handleOf(layer: TextLayer): Point {
  const { width, height } = labelOf(layer);
  const corner = rotated({ x: width / 2, y: height / 2 }, layer.angle);
  return { x: layer.x + corner.x, y: layer.y + corner.y };
}

/** The topmost layer under a finger, or -1. */
export const layerAt = (layers: readonly TextLayer[], finger: Point, reach: number): number =>
  layers.findLastIndex((layer) => {
    const { x, y } = rotated({ x: finger.x - layer.x, y: finger.y - layer.y }, -layer.angle);
    const { width, height } = labelOf(layer);
    return Math.abs(x) < Math.max(width / 2, reach) && Math.abs(y) < Math.max(height / 2, reach);
  });

/** The largest font size at which words fit well inside what is shown. */
export function fittingSize(words: Words, part: Size, turns: number): number {
  const shown = turnedSize(part, turns);
  const { width, height } = labelOf({ ...words, size: 1 });
  return 0.86 * Math.min(shown.width / width, shown.height / height);
}

/** Level on screen, and a step below the layer before, so that it hides none. */
export function newLayer(
  words: Words,
  ink: TextLayer['ink'],
  part: Rect,
  { turns, textLayers }: PhotoEdits,
): TextLayer {
  const size = Math.min(fittingSize(words, part, turns), Math.sqrt(part.width * part.height) / 16);
  const angle = -90 * turns;
  const step = rotated({ x: 0, y: 2 * size * (textLayers.length % 3) }, angle);
  return movedLayer({ ...words, ...middleOf(part), size, angle, ink, onLabel: true }, step, part);
}

export const movedLayer = (layer: TextLayer, by: Point, part: Rect): TextLayer => ({
  ...layer,
  x: clamp(layer.x + by.x, part.x, part.x + part.width),
  y: clamp(layer.y + by.y, part.y, part.y + part.height),
});

/** Within a few degrees of level or upright, it snaps there. */
export function twistedLayer(layer: TextLayer, growth: number, degrees: number, part: Size): TextLayer {
  const side = Math.sqrt(part.width * part.height);
  const angle = layer.angle + degrees;
  const square = 90 * Math.round(angle / 90);
  const size = clamp(layer.size * growth, side / 60, side / 2);
  return { ...layer, size, angle: Math.abs(angle - square) < 4 ? square : angle };
}

/** A change to null removes the layer. */
export const withLayer = (
  edits: PhotoEdits,
  index: number,
  change: (layer: TextLayer) => TextLayer | null,
): PhotoEdits => ({
  ...edits,
  textLayers: edits.textLayers.flatMap((layer, at) => (at === index ? (change(layer) ?? []) : layer)),
});

import type { Point } from '@/lib/base/geometry';
import type { Framing } from '@/lib/device/jpegSizes';
import type { InkName } from '@/theme/inks';

export const FILTERS = ['none', 'magic', 'ambiance', 'sharpen', 'dehaze'] as const;
export type FilterName = (typeof FILTERS)[number];

/** The path of a round brush. */
export interface Trail {
  points: Point[];
  width: number;
}

export interface Stroke extends Trail {
  ink: InkName;
}

/** Words centred on a point. */
export interface TextLayer extends Point {
  text: string;
  /** The widest line, as a multiple of `size`. */
  span: number;
  /** The font size. */
  size: number;
  /** Degrees, clockwise. */
  angle: number;
  ink: InkName;
  /** True for words on a label of the ink's colour, false for bare words in it. */
  onLabel: boolean;
}

/** Every position and length is in pixels of the original, so a later crop or turn moves nothing. */
export interface PhotoEdits extends Framing {
  filter: FilterName;
  strokes: Stroke[];
  textLayers: TextLayer[];
  eraseMasks: Trail[];
}

export const NO_EDITS: PhotoEdits = {
  crop: null,
  turns: 0,
  filter: 'none',
  strokes: [],
  textLayers: [],
  eraseMasks: [],
};

export const sameEdits = (a: PhotoEdits, b: PhotoEdits): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

/** The crop and turns alone. */
export const framingOf = ({ crop, turns }: PhotoEdits): PhotoEdits => ({ ...NO_EDITS, crop, turns });

export const isRetouched = (edits: PhotoEdits): boolean => !sameEdits(edits, framingOf(edits));

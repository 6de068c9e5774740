import type { Point } from '@/lib/base/geometry';
import { worldSize } from './camera';
import type { Cluster } from './clusters';

/** A pin stands on its spot with its label beneath. A cluster's disc is centred on its spot. */
export const PIN = { width: 32, height: 40 };
export const DISC_SIZE = 40;
export const LABEL = { height: 18, widest: 144 };

const LABEL_PADDING = 12;
const NARROWEST_LABEL = 68;

interface Box {
  x: number;
  top: number;
  width: number;
  height: number;
}

function letterWidth(letter: string): number {
  if (" iljI.,'’!".includes(letter)) return 3.4;
  if ('ftr'.includes(letter)) return 4.8;
  if ('mwMW@'.includes(letter)) return 11;
  if (letter >= '\u1100') return 13;
  return letter >= 'a' && letter <= 'z' ? 6.9 : 8.2;
}

/** A generous guess. The label is then held to this width, so a wrong guess shortens a name and overlaps nothing. */
function labelWidth(name: string): number {
  let width = LABEL_PADDING;
  for (const letter of name) {
    width += letterWidth(letter);
    if (width >= LABEL.widest) return LABEL.widest;
  }
  return Math.ceil(width);
}

/** The width of each marker's label, cut to keep clear of markers and earlier labels. Zero where too little is left. */
export function labelWidths(clusters: readonly Cluster<Point & { name: string }>[], level: number): number[] {
  const world = worldSize(level);
  const taken = clusters.map(({ x, y, members }): Box => {
    const spot = Math.round(y * world);
    return members.length === 1
      ? { x: x * world, top: spot - PIN.height, width: PIN.width, height: PIN.height }
      : { x: x * world, top: spot - DISC_SIZE / 2, width: DISC_SIZE, height: DISC_SIZE };
  });
  return clusters.map(({ x, y, members }) => {
    if (members.length > 1) return 0;
    // One point taller than it is drawn, to cover the rounding.
    const label = {
      x: x * world,
      top: Math.round(y * world),
      width: labelWidth(members[0].name),
      height: LABEL.height + 1,
    };
    const narrowest = Math.min(label.width, NARROWEST_LABEL);
    for (const box of taken) {
      if (label.top >= box.top + box.height || box.top >= label.top + label.height) continue;
      label.width = Math.min(label.width, Math.floor(Math.abs(label.x - box.x) * 2 - box.width));
      if (label.width < narrowest) return 0;
    }
    taken.push(label);
    return label.width;
  });
}

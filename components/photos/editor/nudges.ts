import type { Point } from '@/lib/base/geometry';
import { cropOf, type Bench } from '@/lib/photos/editing/drags';
import { unturned } from '@/lib/photos/editing/view';
import { t } from '@/locales';
import type { MenuItem } from '@/stores/promptStore';

const DIRECTIONS = [
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

/** Dragging, as menu items. Each moves by a sixth of what is in frame. */
export const nudges = (bench: Bench, move: (by: Point) => void): MenuItem[] =>
  DIRECTIONS.map(({ name, icon, ...onScreen }) => {
    const { x, y } = unturned(onScreen, bench.edits.turns);
    const { width, height } = cropOf(bench);
    return { label: t(`editor.move.${name}`), icon, run: () => move({ x: (x * width) / 6, y: (y * height) / 6 }) };
  });

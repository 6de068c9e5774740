import { TILE_SIZE } from '@/lib/map/camera';
import type { Tile } from '@/lib/map/tiles';
import { seededRandom } from './random';

const COLORS = {
  land: '#F2EFE9',
  building: '#E2DDD3',
  park: '#CBE5BE',
  water: '#AAD3EA',
  kerb: '#D9D3C7',
  street: '#FFFFFF',
  avenue: '#FCEFC7',
};

// At this zoom a tile is one block, about 120 m across in Lisbon.
const BLOCK_ZOOM = 18;
const BLOCKS_BETWEEN_RIVERS = 44;

type Spot = [column: number, row: number];

const range = (from: number, to: number, step = 1) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

/** An SVG of a town that exists nowhere and never ends. Every tile draws its part of the same plan, so they join up. */
export function drawStreets({ z, x, y }: Tile): string {
  // Further out, the same plan is drawn four times as large, again and again.
  const planZoom = Math.min(BLOCK_ZOOM, z + 4 - (z % 2));
  const block = TILE_SIZE * 2 ** (z - planZoom);
  const [west, north, across] = [x, y, 1].map((tiles) => (tiles * TILE_SIZE) / block);
  const columns = range(Math.floor(west) - 5, west + across + 5);
  const rows = range(Math.floor(north) - 5, north + across + 5);

  const bent = ([column, row]: Spot) => {
    const left =
      column - west + 2.2 * Math.sin(row / 9) + 0.3 * Math.sin(column / 1.3) + 0.3 * Math.sin((row + column) / 3);
    const top =
      row - north + 1.8 * Math.sin(column / 11) + 0.3 * Math.sin(row / 1.1) + 0.2 * Math.sin((column - row) / 2.7);
    return `${(left * block).toFixed(1)} ${(top * block).toFixed(1)}`;
  };
  const path = (spots: Spot[]) => `M${spots.map(bent).join('L')}`;
  const square = (left: number, top: number, side: number) =>
    `${path([
      [left, top],
      [left + side, top],
      [left + side, top + side],
      [left, top + side],
    ])}Z`;

  const shapes = { park: '', building: '', street: '', avenue: '', water: '' };
  for (const column of columns) {
    for (const row of rows) {
      const random = seededRandom(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663));
      const green = Math.sin(column / 2.3) * Math.sin(row / 1.9 + column / 7) > 0.86 || random.next() < 0.025;
      if (green) shapes.park += square(column, row, 1);
      if (column % 7 === 0 || random.next() < 0.86)
        shapes[column % 7 ? 'street' : 'avenue'] += path([
          [column, row],
          [column, row + 1],
        ]);
      if (row % 9 === 0 || random.next() < 0.8)
        shapes[row % 9 ? 'street' : 'avenue'] += path([
          [column, row],
          [column + 1, row],
        ]);
      if (green || block < 64) continue;
      for (const plot of range(0, 8).filter((plot) => plot !== 4 && random.next() < 0.85))
        shapes.building += square(
          column + 0.13 + (plot % 3) * 0.255,
          row + 0.13 + Math.floor(plot / 3) * 0.255,
          0.2 + random.next() * 0.06,
        );
    }
  }
  for (const river of range(Math.floor(north / BLOCKS_BETWEEN_RIVERS), (north + across) / BLOCKS_BETWEEN_RIVERS + 1)) {
    const course = range(columns[0], columns[0] + columns.length, 0.25);
    shapes.water += path(
      course.map((column) => [column, river * BLOCKS_BETWEEN_RIVERS + 3 * Math.sin(column / 4.5 + river)]),
    );
  }

  const stroke = (d: string, color: string, width: number) =>
    `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
  const street = Math.max(1.2, block * 0.09);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
    <rect width="100%" height="100%" fill="${COLORS.land}"/>
    <path d="${shapes.park}" fill="${COLORS.park}"/><path d="${shapes.building}" fill="${COLORS.building}"/>
    ${stroke(shapes.street, COLORS.kerb, street + 1.2)}${stroke(shapes.street, COLORS.street, street)}
    ${stroke(shapes.water, COLORS.park, block * 1.8)}${stroke(shapes.water, COLORS.water, block * 1.3)}
    ${stroke(shapes.avenue, COLORS.kerb, street * 1.5 + 2.4)}${stroke(shapes.avenue, COLORS.avenue, street * 1.5 + 1)}
  </svg>`;
}

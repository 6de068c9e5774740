import type { LatLng } from '@/lib/base/types';
import { METRES_A_DEGREE } from './distance';

/** A square of the catalogue about 2 km across: all that the server learns of a pin. */
export type Cell = number;

const CELLS_A_DEGREE = 50;
const CELLS_A_ROW = 360 * CELLS_A_DEGREE;

const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_A_DEGREE);
const columnOf = (lng: number) => Math.floor((lng + 180) * CELLS_A_DEGREE);
const cellAt = (row: number, column: number): Cell => row * CELLS_A_ROW + ((column + CELLS_A_ROW) % CELLS_A_ROW);

export const cellOf = ({ lat, lng }: LatLng): Cell => cellAt(rowOf(lat), columnOf(lng));

/** Every cell that comes within some metres of a pin: its own, and near an edge its neighbours. */
export function cellsNear({ lat, lng }: LatLng, metres: number): Cell[] {
  const north = metres / METRES_A_DEGREE;
  const east = north / Math.max(0.01, Math.cos((lat * Math.PI) / 180));
  const cells: Cell[] = [];
  for (let row = rowOf(lat - north); row <= rowOf(lat + north); row++) {
    for (let column = columnOf(lng - east); column <= columnOf(lng + east); column++) cells.push(cellAt(row, column));
  }
  return cells;
}

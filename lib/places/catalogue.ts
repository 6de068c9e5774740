import { chunk } from '@/lib/base/collections';
import type { PlaceFacts } from '@/lib/base/types';
import { needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import type { Cell } from './cells';

export { cellOf, cellsNear, type Cell } from './cells';

const CELLS_A_CALL = 250;
const PLACES_A_PAGE = 2000;

/** Every catalogue place in these cells, or only those that changed after a revision. */
export async function fetchCells(
  services: Services,
  cells: Iterable<Cell>,
  signal?: AbortSignal,
  revisedAfter?: string,
): Promise<PlaceFacts[]> {
  const remote = needRemote(services);
  const pages: PlaceFacts[][] = [];
  // In order and without repeats, the cells say nothing of how many pins each holds, or which came first.
  const wanted = [...new Set(cells)].sort((a, b) => a - b);
  for (const batch of chunk(wanted, CELLS_A_CALL)) {
    let page: PlaceFacts[] = [];
    do {
      const args = { cells: batch, after_id: page.at(-1)?.id, revised_after: revisedAfter };
      page = await rpc<PlaceFacts[]>(remote, 'places_in_cells', args, signal);
      pages.push(page);
    } while (page.length === PLACES_A_PAGE);
  }
  return pages.flat();
}

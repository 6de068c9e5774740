import { applyReply, readCursor } from './apply';
import type { Link } from './link';
import { batchSize, callServer } from './server';
import type { Reply } from './wire';

const ROWS_A_PAGE = 1_000;

/** Takes in everything that the server has counted since the cursor, and returns the last reply. */
export async function pull(link: Link): Promise<Reply> {
  const ask = (since: number) =>
    callServer<Reply & { more: boolean }>(link, 'sync_pull', { since, most: batchSize(link, ROWS_A_PAGE) });

  let page = await ask(await readCursor(link.db, link.account));
  while (page.more) {
    // The next page travels while this one is written. Its failure is met below, once the write is over.
    const next = ask(page.version);
    next.catch(() => undefined);
    await applyReply(link, page);
    page = await next;
  }
  if (page.version !== page.previous) await applyReply(link, page);
  return page;
}

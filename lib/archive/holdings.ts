import type { Reader } from '@/lib/db/database';

export type Holdings = Record<'meals' | 'photos' | 'lists', number>;

/** What an export would hold. */
export async function readHoldings(db: Reader): Promise<Holdings> {
  const [holdings] = await db.all<Holdings>(
    `SELECT (SELECT count(*) FROM reviews WHERE deletedAt IS NULL) AS meals,
            (SELECT count(*) FROM photos WHERE deletedAt IS NULL) AS photos,
            (SELECT count(*) FROM lists WHERE deletedAt IS NULL) AS lists`,
  );
  return holdings;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection: expo-sqlite in the app, a WebAssembly build under Node. */
export interface Driver {
  all<T>(sql: string, params: SqlValue[]): Promise<T[]>;
  /** Returns how many rows changed. */
  run(sql: string, params: SqlValue[]): Promise<number>;
  script(sql: string): Promise<void>;
}

/** For `WHERE id IN ${ANY_OF}`, with `anyOf(ids)` as its one parameter, however many ids there are. */
export const ANY_OF = '(SELECT value FROM json_each(?))';
export const anyOf = (values: Iterable<string | number>): string => JSON.stringify([...values]);

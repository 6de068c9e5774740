import { Client, type QueryResultRow } from 'pg';
import { localSupabase } from './localSupabase';

/** Runs SQL on the local server as its owner: for setting a scene, and for seeing what is really stored. */
export async function serverSql<T extends QueryResultRow = QueryResultRow>(
  text: string,
  params: unknown[] = [],
): Promise<T[]> {
  const client = new Client({ connectionString: localSupabase().dbUrl });
  await client.connect();
  try {
    return (await client.query<T>(text, params)).rows;
  } finally {
    await client.end();
  }
}

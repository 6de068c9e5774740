import { chunk, groupBy } from '@/lib/base/collections';
import type { LatLng, PlaceFacts } from '@/lib/base/types';
import type { Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readByIds } from '@/lib/db/table';
import { placesTable } from '@/lib/db/tables';
import { rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { cellsNear, fetchCells } from './catalogue';
import { corrected, correctionsOf } from './corrections';

const PLACES_A_STEP = 500;
/** Mappers nudge pins, and one near an edge may land in the next cell. */
const NUDGE_METRES = 100;
const SAVED = `places p LEFT JOIN catalogueChecks c ON c.placeId = p.id WHERE p.source = 'provider' AND p.deletedAt IS NULL`;

interface Due extends LatLng {
  id: string;
  revision: string | null;
}

// Not an edit: the row keeps its stamp and is not sent, so it can never win over a correction from another phone.
async function applyFacts(tx: Transaction, ids: string[], fresh: Map<string, PlaceFacts>) {
  const saved = await readByIds(
    tx,
    placesTable,
    ids.filter((id) => fresh.has(id)),
  );
  const updated = saved.map((place) => ({ ...place, ...corrected(fresh.get(place.id)!, place, correctionsOf(place)) }));
  await putRecords(tx, placesTable, updated);
}

async function catchUp(services: Services, places: Due[], from: string | null, to: string) {
  const cells = places.flatMap((place) => cellsNear(place, NUDGE_METRES));
  const revised = await fetchCells(services, cells, undefined, from ?? 'epoch');
  await services.db.write(async (tx) => {
    // One that a pull has rewritten meanwhile has lost its check, and needs more than this reply holds.
    const unchanged = await tx.all<{ id: string }>(
      `SELECT p.id FROM ${SAVED} AND c.revision IS ? AND p.id IN ${ANY_OF}`,
      [from, anyOf(places.map(({ id }) => id))],
    );
    const ids = unchanged.map(({ id }) => id);
    await applyFacts(tx, ids, new Map(revised.map((place) => [place.id, place])));
    await tx.run('INSERT OR REPLACE INTO catalogueChecks SELECT value, ? FROM json_each(?)', [to, anyOf(ids)]);
  });
}

/**
 * Gives saved catalogue places their new hours, names and closures, under the user's corrections. It asks what changed
 * in their coarse cells, so the server never learns which places are in a journal.
 */
export async function refreshSavedPlaces(services: Services): Promise<void> {
  const { db, remote } = services;
  if (!remote || !(await db.first(`SELECT 1 FROM ${SAVED} LIMIT 1`))) return;
  const { revision } = await rpc<{ revision: string | null }>(remote, 'catalogue_revision');
  if (!revision) return;
  const due = await db.all<Due>(
    `SELECT p.id, c.revision, coalesce(p.original ->> 'lat', p.lat) AS lat, coalesce(p.original ->> 'lng', p.lng) AS lng
     FROM ${SAVED} AND c.revision IS NOT ? ORDER BY lat`,
    [revision],
  );
  for (const [from, places] of groupBy(due, (place) => place.revision)) {
    for (const step of chunk(places, PLACES_A_STEP)) await catchUp(services, step, from, revision);
  }
}

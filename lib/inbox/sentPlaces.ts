import type { Instant } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { fetchAndKeep } from '@/lib/people/server';
import type { Services } from '@/lib/services';

export interface SentPlace {
  friendId: string;
  placeId: string;
  sentAt: Instant;
}

export async function keepSentPlaces(tx: Transaction, sent: readonly SentPlace[]): Promise<void> {
  await tx.run(
    `INSERT INTO sentPlaces SELECT value ->> 'friendId', value ->> 'placeId', value ->> 'sentAt' FROM json_each(?)
     WHERE TRUE ON CONFLICT DO UPDATE SET sentAt = max(sentAt, excluded.sentAt)`,
    [JSON.stringify(sent)],
  );
  tx.touch('sentPlaces');
}

/** Who was sent these places, and the latest that each friend was sent of any. */
export const readSentPlaces = (db: Reader, placeIds: readonly string[]): Promise<SentPlace[]> =>
  db.all(
    `SELECT * FROM sentPlaces WHERE placeId IN ${ANY_OF}
     UNION SELECT friendId, placeId, max(sentAt) FROM sentPlaces GROUP BY friendId`,
    [anyOf(placeIds)],
  );

/** Learns what the user sent from their other phones. */
export const refreshSentPlaces = (services: Services, placeIds: readonly string[] = []): Promise<void> =>
  fetchAndKeep(services, 'sent_recommendations', { places: placeIds }, keepSentPlaces);

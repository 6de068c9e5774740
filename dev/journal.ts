import { addDays, calendarDate } from '@/lib/base/dates';
import type { LatLng, Photo, Place, Review } from '@/lib/base/types';
import { putRecords, saveEdits } from '@/lib/db/table';
import { photosTable, reviewsTable } from '@/lib/db/tables';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { keepPlaces, ownPlace } from '@/lib/places/records';
import type { Services } from '@/lib/services';
import { inventDish, inventNote, inventPlaceName } from './journalWords';
import { seededRandom } from './random';

export const LISBON: LatLng = { lat: 38.7139, lng: -9.1394 };

interface Recipe {
  reviews: number;
  places?: number;
  seed?: number;
  /** Gives each of the latest `count` reviews one photo, with this JPEG as both of its files. */
  photos?: { count: number; jpeg: Uint8Array; width: number; height: number };
}

/** Fills a device with invented meals at invented places around Lisbon, two a day going back from yesterday. */
export async function inventJournal(
  services: Services,
  recipe: Recipe,
): Promise<{ places: Place[]; reviews: Review[] }> {
  const { clock, db, files, newId } = services;
  const random = seededRandom(recipe.seed ?? 1);
  const scatter = () => (random.next() - random.next()) * 0.15;
  const now = clock.now();

  const places = Array.from({ length: recipe.places ?? Math.ceil(recipe.reviews / 3) }, () =>
    ownPlace(newId(), {
      name: inventPlaceName(random),
      pin: { lat: LISBON.lat + scatter(), lng: LISBON.lng + scatter() },
    }),
  );
  const reviews = Array.from({ length: recipe.reviews }, (_, index): Review => ({
    id: newId(),
    placeId: (places[index] ?? random.pick(places)).id,
    dish: inventDish(random),
    note: inventNote(random),
    verdict: random.next() < 0.75 ? 'gem' : 'disappointment',
    visitedOn: addDays(calendarDate(now), -1 - Math.floor(index / 2)),
    published: true,
    audience: 'followers',
    coverPhotoId: index < (recipe.photos?.count ?? 0) ? newId() : null,
    createdAt: now - index,
    deletedAt: null,
  }));
  const photos = reviews.flatMap(({ id: reviewId, coverPhotoId: id }): Photo[] =>
    id
      ? [{ id, reviewId, position: 0, pictureId: newId(), remoteKey: null, uploadState: 'pending', deletedAt: null }]
      : [],
  );

  await db.write(async (tx) => {
    await keepPlaces(tx, places);
    await saveEdits(tx, reviewsTable, reviews);
    if (!recipe.photos) return;
    const { jpeg, width, height } = recipe.photos;
    const picture = {
      state: 'ready',
      sourceName: null,
      baseId: null,
      edits: null,
      width,
      height,
      createdAt: now,
    } as const;
    for (const { pictureId } of photos) {
      await files.write(picturePath(pictureId, 'small'), jpeg);
      await files.write(picturePath(pictureId, 'full'), jpeg);
    }
    await putRecords(
      tx,
      picturesTable,
      photos.map(({ pictureId }) => ({ ...picture, id: pictureId })),
    );
    await saveEdits(tx, photosTable, photos);
  });
  return { places, reviews };
}

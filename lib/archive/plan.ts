import { chunk, groupBy } from '@/lib/base/collections';
import { calendarDate } from '@/lib/base/dates';
import { createPace, mapPaced, type Pace } from '@/lib/base/pacing';
import type { Photo, Place, Review, Stored } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { readWhere, type Table } from '@/lib/db/table';
import { listEntriesTable, listsTable, photosTable, placesTable, reviewsTable } from '@/lib/db/tables';
import { picturesTable, type Picture } from '@/lib/photos/pictures';
import { pictureFiles } from '@/lib/photos/store';
import type { Services } from '@/lib/services';
import { createNamer } from './fileNames';
import { MEGABYTE, type ArchivedPicture, type Journal } from './format';
import { readableFiles } from './readable';

// jszip buffers a whole part in memory, and up to two earlier parts may still await garbage collection.
const PART_BYTES = 48 * MEGABYTE;

/** What a meal's text may come to while it is turned into JSON. */
const MEAL_BYTES = 8 * 1024;

const ROWS_A_PAGE = 1000;

export interface Part {
  name: string;
  photoBytes: number;
  journal: Journal;
}

export interface ExportPlan {
  parts: Part[];
  /** The spreadsheet and the lists' map files, by name. Every part holds all of them. */
  readable: Map<string, Uint8Array>;
  /** Photos that are left out because their files are not on this phone. */
  missingPhotos: number;
}

export interface PlannedMeal {
  review: Stored<Review>;
  place: Stored<Place>;
  photos: Stored<Photo>[];
  pictures: (ArchivedPicture & { bytes: number })[];
  folder: string;
}

const byId = <T extends { id: string }>(rows: readonly T[]) => new Map(rows.map((row) => [row.id, row]));
const distinct = <T extends { id: string }>(rows: readonly T[]) => [...byId(rows).values()];
const weight = (pictures: readonly { bytes: number }[]) => pictures.reduce((sum, { bytes }) => sum + bytes, 0);

async function readTables(db: Reader, pace: Pace) {
  async function readAll<T extends { id: string }>(table: Table<T>, condition: string): Promise<T[]> {
    const rows: T[] = [];
    for (;;) {
      const after = rows.at(-1)?.id ?? '';
      const page = await readWhere(db, table, `id > ? AND ${condition} ORDER BY id LIMIT ${ROWS_A_PAGE}`, [after]);
      rows.push(...page);
      if (page.length < ROWS_A_PAGE) return rows;
      await pace();
    }
  }
  return {
    places: await readAll(placesTable, 'TRUE'),
    reviews: await readAll(reviewsTable, 'deletedAt IS NULL'),
    photos: await readAll(photosTable, 'deletedAt IS NULL'),
    pictures: await readAll(picturesTable, `+state = 'ready'`),
    lists: await readAll(listsTable, 'deletedAt IS NULL'),
    listEntries: await readAll(
      listEntriesTable,
      `removedAt IS NULL AND +listId IN (SELECT id FROM lists WHERE deletedAt IS NULL)
       AND +placeId IN (SELECT id FROM places)`,
    ),
  };
}

/** The pictures whose files are both here. */
async function weigh({ files }: Services, pictures: Picture[], pace: Pace) {
  const weighed = new Map<string, Picture & { bytes: number }>();
  for (const batch of chunk(pictures, 50)) {
    await pace();
    await Promise.all(
      batch.map(async (picture) => {
        const [full, small] = await Promise.all(pictureFiles(picture.id).map((path) => files.size(path)));
        if (full > 0 && small > 0) weighed.set(picture.id, { ...picture, bytes: full + small });
      }),
    );
  }
  return weighed;
}

/** A meal is never divided, and there is always at least one part. */
function divide(meals: PlannedMeal[], partBytes: number): PlannedMeal[][] {
  const newPart = () => ({ meals: [] as PlannedMeal[], pictureIds: new Set<string>(), bytes: 0 });
  let part = newPart();
  const parts = [part];
  const cost = (meal: PlannedMeal) => MEAL_BYTES + weight(meal.pictures.filter(({ id }) => !part.pictureIds.has(id)));
  for (const meal of meals) {
    if (part.bytes > 0 && part.bytes + cost(meal) > partBytes) parts.push((part = newPart()));
    part.bytes += cost(meal);
    part.meals.push(meal);
    for (const { id } of meal.pictures) part.pictureIds.add(id);
  }
  return parts.map((each) => each.meals);
}

const oldestFirst = (a: Review, b: Review) =>
  a.visitedOn === b.visitedOn ? a.createdAt - b.createdAt : a.visitedOn < b.visitedOn ? -1 : 1;

/** Reads the journal as it is at one moment, and shares its meals out among parts. No photo is read yet. */
export async function planExport(
  services: Services,
  { signal, partBytes = PART_BYTES }: { signal?: AbortSignal; partBytes?: number } = {},
): Promise<ExportPlan> {
  const pace = createPace({ signal });
  const tables = await services.db.write((tx) => readTables(tx, pace));
  const present = await weigh(services, tables.pictures, pace);
  const places = byId(tables.places);
  const photosOf = groupBy(tables.photos, ({ reviewId }) => reviewId);
  const nameFolder = createNamer();
  let missingPhotos = 0;

  const meals = await mapPaced(tables.reviews.sort(oldestFirst), pace, (review): PlannedMeal[] => {
    const place = places.get(review.placeId);
    if (!place) return [];
    const meal: PlannedMeal = { review, place, photos: [], pictures: [], folder: '' };
    for (const photo of photosOf.get(review.id)?.sort((a, b) => a.position - b.position) ?? []) {
      const picture = present.get(photo.pictureId);
      if (!picture) {
        missingPhotos++;
        continue;
      }
      meal.folder ||= `photos/${nameFolder(`${review.visitedOn} ${place.name}`)}`;
      meal.photos.push(photo);
      const file = `${meal.folder}/${String(meal.photos.length).padStart(2, '0')}.jpg`;
      meal.pictures.push({ ...picture, file, smallFile: `small/${picture.id}.jpg` });
    }
    return [meal];
  });

  const shares = divide(meals.flat(), partBytes);
  const { lists, listEntries } = tables;
  const reviewed = new Set(tables.reviews.map(({ placeId }) => placeId));
  const listed = new Set(listEntries.map(({ placeId }) => placeId));
  const inEveryPart = tables.places.filter(({ id, deletedAt }) => listed.has(id) || (!reviewed.has(id) && !deletedAt));
  const exportedAt = services.clock.now();
  const stem = `dishmanac-${calendarDate(exportedAt)}`;

  const parts = shares.map((share, index): Part => {
    const pictures = distinct(share.flatMap((meal) => meal.pictures));
    const label = { exportedAt, part: index + 1, parts: shares.length };
    return {
      name: label.parts === 1 ? `${stem}.zip` : `${stem}-part-${label.part}-of-${label.parts}.zip`,
      photoBytes: weight(pictures),
      journal: {
        ...label,
        places: distinct([...share.map(({ place }) => place), ...inEveryPart]),
        reviews: share.map(({ review }) => review),
        photos: share.flatMap(({ photos }) => photos),
        pictures,
        lists,
        listEntries,
      },
    };
  });
  return { parts, readable: await readableFiles(shares, parts[0].journal, pace), missingPhotos };
}

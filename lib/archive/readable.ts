// The files that are for people and for other programs. Restore reads none of them.
import { groupBy } from '@/lib/base/collections';
import { mapPaced, type Pace } from '@/lib/base/pacing';
import { t } from '@/locales';
import { csvFile, csvLine, type Cell } from './csv';
import { createNamer } from './fileNames';
import type { Rows } from './format';
import { kmlFile } from './kml';
import type { PlannedMeal } from './plan';

const COLUMNS = {
  date: ({ review }) => review.visitedOn,
  place: ({ place }) => place.name,
  dish: ({ review }) => review.dish,
  verdict: ({ review }) => review.verdict,
  note: ({ review }) => review.note,
  address: ({ place }) => place.address,
  latitude: ({ place }) => place.lat,
  longitude: ({ place }) => place.lng,
  status: ({ review }) => (review.published ? 'saved' : 'draft'),
  photos: ({ photos }) => photos.length,
  folder: ({ folder }) => folder,
  part: (_, part) => part,
} satisfies Record<string, (meal: PlannedMeal, part: number) => Cell>;

async function mealsCsv(parts: PlannedMeal[][], pace: Pace): Promise<string> {
  const names = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  const lines = [[csvLine(names.map((name) => t(`archive.columns.${name}`)))]];
  for (const [index, meals] of parts.entries()) {
    lines.push(await mapPaced(meals, pace, (meal) => csvLine(names.map((name) => COLUMNS[name](meal, index + 1)))));
  }
  return csvFile(lines.flat());
}

export async function readableFiles(parts: PlannedMeal[][], rows: Rows, pace: Pace): Promise<Map<string, Uint8Array>> {
  const places = new Map(rows.places.map((place) => [place.id, place]));
  const entriesOf = groupBy(rows.listEntries, ({ listId }) => listId);
  const nameFile = createNamer();
  const encoder = new TextEncoder();

  const maps = await mapPaced(rows.lists, pace, (list) => {
    const entries = entriesOf.get(list.id)?.sort((a, b) => a.addedAt - b.addedAt) ?? [];
    const placemarks = entries.flatMap((entry) => {
      const place = places.get(entry.placeId);
      return place ? [{ ...entry, place }] : [];
    });
    return [`lists/${nameFile(list.name)}.kml`, encoder.encode(kmlFile(list.name, placemarks))] as const;
  });
  return new Map([['meals.csv', encoder.encode(await mealsCsv(parts, pace))], ...maps]);
}

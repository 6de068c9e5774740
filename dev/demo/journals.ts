import { nodeReencode } from '@/dev/nodeReencode';
import { createClock } from '@/lib/base/clock';
import { putRecords } from '@/lib/db/table';
import { addToList } from '@/lib/lists/entries';
import { createList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { picturesTable } from '@/lib/photos/pictures';
import { PICTURE_SIZES, storePicture } from '@/lib/photos/store';
import { reduceDraft, type DraftPhoto } from '@/lib/reviews/draft';
import { startDraft } from '@/lib/reviews/drafts';
import { saveReview } from '@/lib/reviews/save';
import type { Services } from '@/lib/services';
import { dishView } from './pictures/dishes';
import type { Neighbourhood, PlaceName } from './places';
import { LISTS, TO_TRY, type DemoMeal } from './story';

const DAY_MS = 86_400_000;

async function keepPhoto(services: Services, jpeg: Buffer): Promise<DraftPhoto> {
  const { db, clock, newId } = services;
  const id = newId();
  const blank = { sourceName: null, baseId: null, edits: null, width: null, height: null };
  await db.write((tx) => putRecords(tx, picturesTable, [{ ...blank, id, state: 'arriving', createdAt: clock.now() }]));
  await storePicture(services, id, await nodeReencode(jpeg, PICTURE_SIZES));
  return { id: newId(), pictureId: id, remoteKey: null };
}

/** Saves each meal as the editor would have on its day. Returns the latest review of each place. */
export async function writeMeals(
  services: Services,
  meals: DemoMeal[],
  places: Neighbourhood,
): Promise<Map<PlaceName, string>> {
  const reviewIds = new Map<PlaceName, string>();
  for (const [daysAgo, place, verdict, pictures, dish, note, audience = 'followers'] of meals.toReversed()) {
    const then = { ...services, clock: createClock(() => Date.now() - daysAgo * DAY_MS) };
    const photos = await Promise.all(
      pictures.map(async (picture, position) => {
        const earlier = pictures.slice(0, position).filter((other) => other === picture);
        return keepPhoto(services, await dishView(picture, earlier.length));
      }),
    );
    const draft = reduceDraft(
      { ...startDraft(then, places[place]), verdict, dish, note, audience },
      { type: 'addPhotos', photos },
    );
    reviewIds.set(place, await saveReview(then, draft, { publish: verdict !== null }));
  }
  return reviewIds;
}

export const writeLists = ({ db, newId }: Services, places: Neighbourhood): Promise<void> =>
  db.write(async (tx) => {
    const fill = (listId: string, names: PlaceName[]) =>
      addToList(
        tx,
        listId,
        names.map((name) => ({ place: places[name] })),
      );
    await fill(STARTER_LIST_ID, TO_TRY);
    for (const [name, icon, names] of LISTS) await fill((await createList(tx, newId(), { name, icon })).id, names);
  });

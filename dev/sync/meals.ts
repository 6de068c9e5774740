import { putRecords } from '@/lib/db/table';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { ownPlace } from '@/lib/places/records';
import { reduceDraft, type DraftAction, type DraftFields, type DraftPhoto } from '@/lib/reviews/draft';
import { reopenDraft, startDraft } from '@/lib/reviews/drafts';
import { saveReview } from '@/lib/reviews/save';
import type { Services } from '@/lib/services';

/** A ready picture whose files hold its label and size, so that a test can tell which bytes went where. */
export async function labelledPicture({ db, files, clock, newId }: Services, label: string): Promise<string> {
  const id = newId();
  for (const size of ['small', 'full'] as const)
    await files.write(picturePath(id, size), Buffer.from(`${label} ${size}`));
  const picture = { id, sourceName: null, baseId: null, edits: null, width: 4, height: 3, createdAt: clock.now() };
  await db.write((tx) => putRecords(tx, picturesTable, [{ ...picture, state: 'ready' }]));
  return id;
}

export const labelledPhoto = async (services: Services, label: string): Promise<DraftPhoto> => ({
  id: services.newId(),
  pictureId: await labelledPicture(services, label),
  remoteKey: null,
});

type MealRecipe = Partial<DraftFields> & { photos?: string[]; publish?: boolean };

/** Saves a meal the way that the editor does. `photos` are labels. */
export async function writeMeal(
  services: Services,
  { photos: labels = [], publish = true, ...fields }: MealRecipe = {},
) {
  const place = fields.place ?? ownPlace(services.newId(), { name: 'Little Olive Kitchen', pin: null });
  const photos = await Promise.all(labels.map((label) => labelledPhoto(services, label)));
  const actions: DraftAction[] = [
    { type: 'edit', fields: { dish: 'Shakshuka', verdict: 'gem', ...fields } },
    { type: 'addPhotos', photos },
  ];
  const id = await saveReview(services, actions.reduce(reduceDraft, startDraft(services, place)), { publish });
  return { id, place, photos };
}

export async function editMeal(services: Services, id: string, ...actions: DraftAction[]): Promise<void> {
  const draft = await reopenDraft(services.db, id);
  if (!draft?.opened) throw new Error(`There is no meal ${id} to edit.`);
  await saveReview(services, actions.reduce(reduceDraft, draft), { publish: draft.opened.published });
}

export const editNote = (services: Services, id: string, note: string): Promise<void> =>
  editMeal(services, id, { type: 'edit', fields: { note } });

import { readById } from '@/lib/db/table';
import { NO_EDITS, type PhotoEdits } from '@/lib/photos/edits';
import { holdPictures, picturesTable } from '@/lib/photos/pictures';
import type { Services } from '@/lib/services';

const HOLDER = 'editor';
const UNSAVED_KEY = 'editor.unsaved';

export interface OpenedPicture {
  /** The picture that `saved` was applied to. For a photo not edited since its meal was saved, it is its own. */
  originalId: string;
  saved: PhotoEdits;
  /** What was on screen when the app was last ended with this picture open. */
  unsaved: PhotoEdits | null;
}

/** The original is kept from clean-up until `closePicture`. */
export async function openPicture({ db, keyValue }: Services, pictureId: string): Promise<OpenedPicture> {
  const unsaved: Record<string, PhotoEdits | undefined> = JSON.parse((await keyValue.getItem(UNSAVED_KEY)) ?? '{}');
  return db.write(async (tx) => {
    const picture = await readById(tx, picturesTable, pictureId);
    const originalId = picture?.baseId ?? pictureId;
    await holdPictures(tx, HOLDER, [originalId]);
    return { originalId, saved: picture?.edits ?? NO_EDITS, unsaved: unsaved[originalId] ?? null };
  });
}

export const closePicture = ({ db }: Services): Promise<void> => db.write((tx) => holdPictures(tx, HOLDER, []));

export const keepUnsaved = ({ keyValue }: Services, originalId: string, edits: PhotoEdits): Promise<void> =>
  keyValue.setItem(UNSAVED_KEY, JSON.stringify({ [originalId]: edits }));

export const forgetUnsaved = ({ keyValue }: Services): Promise<void> => keyValue.removeItem(UNSAVED_KEY);

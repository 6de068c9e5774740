import { createLane } from '@/lib/base/async';
import type { Instant } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import type { Services } from '@/lib/services';
import { arrivalPath, ARRIVALS_FOLDER, PHOTO_MAY_NEED_UPLOAD, PICTURE_IN_USE, PICTURES_FOLDER } from './pictures';
import { pictureFiles } from './store';

/** Long enough for a new picture to be referred to. Undo needs none: a draft holds what it has had. */
export const GRACE_MS = 10_000;

// Set while files and rows disagree, so that the whole folder is searched only after the app was ended at such a time.
const UNTIDY_KEY = 'pictures.untidy';

const inTurn = createLane();

const pictureIdOf = (path: string) => path.slice(path.lastIndexOf('/') + 1).split('.')[0];

/** Files are listed before rows are read, so one that is written meanwhile is never taken for a stray. */
async function removeStrays({ db, files }: Services, folder: string, selectOwners: string): Promise<void> {
  const paths = await files.list(folder);
  if (paths.length === 0) return;
  const owners = new Set((await db.all<{ id: string }>(selectOwners)).map(({ id }) => id));
  await files.remove(paths.filter((path) => !owners.has(pictureIdOf(path))));
}

/** Runs work during which files stand without their rows. If it fails, or the app is ended, those files go. */
export function changePictureFiles<T>(services: Services, work: () => Promise<T>): Promise<T> {
  const { keyValue } = services;
  const tidy = () =>
    removeStrays(services, PICTURES_FOLDER, 'SELECT id FROM pictures UNION SELECT pictureId FROM pictureHolds');
  return inTurn(async () => {
    if (await keyValue.getItem(UNTIDY_KEY)) await tidy();
    await keyValue.setItem(UNTIDY_KEY, 'true');
    try {
      return await work();
    } catch (error) {
      await tidy();
      throw error;
    } finally {
      await keyValue.removeItem(UNTIDY_KEY);
    }
  });
}

// An original is kept while its edit renders or is part of a meal being written. Once that is saved, it goes.
async function findUnused(db: Reader, now: Instant): Promise<string[]> {
  const unused = await db.all<{ id: string }>(
    `WITH inHand AS (
       SELECT id, baseId FROM pictures
       WHERE state = 'rendering' OR createdAt > ? OR id IN (SELECT pictureId FROM pictureHolds))
     SELECT id FROM pictures
     WHERE NOT ${PICTURE_IN_USE} AND id NOT IN (SELECT pictureId FROM photos WHERE ${PHOTO_MAY_NEED_UPLOAD})
       AND id NOT IN (SELECT id FROM inHand UNION SELECT baseId FROM inHand WHERE baseId IS NOT NULL)`,
    [now - GRACE_MS],
  );
  return unused.map(({ id }) => id);
}

/** Removes the pictures that nothing refers to. Rows go first, so that no row ever lacks its files. */
export const cleanUpPictures = (services: Services): Promise<void> =>
  changePictureFiles(services, async () => {
    const { db, clock, files } = services;
    const removed = await db.write(async (tx) => {
      const ids = await findUnused(tx, clock.now());
      if (ids.length === 0) return ids;
      await tx.run(`DELETE FROM pictures WHERE id IN ${ANY_OF}`, [anyOf(ids)]);
      await tx.run(`UPDATE pictures SET baseId = NULL, edits = NULL WHERE baseId IN ${ANY_OF}`, [anyOf(ids)]);
      tx.touch('pictures', ids);
      return ids;
    });
    await files.remove(removed.flatMap((id) => [...pictureFiles(id), arrivalPath(id)]));
    await removeStrays(services, ARRIVALS_FOLDER, `SELECT id FROM pictures WHERE state = 'arriving'`);
  });

import { openNodeServices } from '@/dev/nodeServices';
import { createClock } from '@/lib/base/clock';
import { putRecords } from '@/lib/db/table';
import { picturesTable } from '@/lib/photos/pictures';
import { ownPlace } from '@/lib/places/records';
import { reduceDraft } from '@/lib/reviews/draft';
import { startDraft } from '@/lib/reviews/drafts';
import { saveReview } from '@/lib/reviews/save';

export const TODAY = '2027-01-07';

/** A device at noon on TODAY, with shorthand for writing in its journal. */
export async function openJournal(parts = {}) {
  const services = await openNodeServices({ clock: createClock(() => new Date(`${TODAY}T12:00`).getTime()), ...parts });
  const place = (name, pin = null) => ownPlace(services.newId(), { name, pin });
  const usual = place('Little Olive Kitchen');

  const draft = ({ photos = [], ...fields } = {}) =>
    reduceDraft(
      { ...startDraft(services, usual), verdict: 'gem', dirty: true, ...fields },
      { type: 'addPhotos', photos },
    );

  async function photos(count, state = 'ready') {
    const made = Array.from({ length: count }, () => ({
      id: services.newId(),
      pictureId: services.newId(),
      remoteKey: null,
    }));
    await services.db.write((tx) =>
      putRecords(
        tx,
        picturesTable,
        made.map(({ pictureId: id }) => ({ id, state, createdAt: 0 })),
      ),
    );
    return made;
  }

  const save = (written, publish = true) => saveReview(services, written, { publish });
  return {
    services,
    db: services.db,
    usual,
    place,
    draft,
    photos,
    save,
    log: (fields = {}, publish = true) => save(draft(fields), publish),
  };
}

import { createHash } from 'node:crypto';
import { plate } from '@/dev/testPhotos';
import { putRecords } from '@/lib/db/table';
import { addToList } from '@/lib/lists/entries';
import { createList, ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { ownPlace } from '@/lib/places/records';
import { newDraft, reduceDraft } from '@/lib/reviews/draft';
import { saveReview } from '@/lib/reviews/save';

export async function logMeal(services, fields, { plates = [], publish = true } = {}) {
  const photos = plates.map(() => ({ id: services.newId(), pictureId: services.newId(), remoteKey: null }));
  for (const [index, { pictureId: id }] of photos.entries()) {
    await services.db.write((tx) =>
      putRecords(tx, picturesTable, [{ id, state: 'ready', width: 64, height: 48, createdAt: 1 }]),
    );
    await services.files.write(picturePath(id, 'full'), await plate(plates[index], 64, 48).jpeg().toBuffer());
    await services.files.write(picturePath(id, 'small'), await plate(plates[index], 16, 12).jpeg().toBuffer());
  }
  const blank = newDraft(services.newId(), {
    verdict: 'gem',
    visitedOn: '2024-05-01',
    audience: 'followers',
    ...fields,
  });
  const draft = reduceDraft(blank, { type: 'addPhotos', photos });
  return saveReview(services, { ...draft, coverPhotoId: photos.at(-1)?.id ?? null }, { publish });
}

/** A small journal that uses every field, with words that are awkward in files. */
export async function fillSample(services) {
  const { db, newId } = services;
  const cafe = ownPlace(newId(), {
    name: 'Café "Zé" <&> Filhos',
    address: 'Rua Nova 1, Lisboa',
    pin: { lat: 38.71, lng: -9.14 },
  });
  const home = { ...ownPlace(newId(), { name: '../../بيت جدتي', pin: null }), sharedBy: newId() };
  const ramen = {
    ...ownPlace(newId(), { name: 'らーめん 一番', pin: { lat: 35.66, lng: 139.7 } }),
    source: 'provider',
    providerId: 'node/1',
    category: 'ramen',
    hours: [{ day: 5, open: '19:00', close: '02:00' }],
    timezone: 'Asia/Tokyo',
    closedPermanently: true,
    original: { closedPermanently: false, hours: null },
  };
  const meals = [
    await logMeal(
      services,
      { place: cafe, dish: 'Pastéis 🥧', note: 'Warm, "flaky",\nand gone.' },
      { plates: [1, 2, 3] },
    ),
    await logMeal(
      services,
      { place: ramen, dish: '=1+1', verdict: 'disappointment', visitedOn: '2024-06-02', audience: 'private' },
      { plates: [4] },
    ),
    await logMeal(services, { place: home, verdict: null, visitedOn: '2024-07-03' }, { publish: false }),
  ];
  const list = await db.write(async (tx) => {
    await ensureStarterList(tx);
    const made = await createList(tx, newId(), { name: 'Date night / 2', icon: 'heart' });
    await addToList(tx, made.id, [{ place: cafe, note: 'Ask for <b>two</b> & a bica' }, { place: home }]);
    await addToList(tx, STARTER_LIST_ID, [
      { place: ramen, tips: [{ userId: newId(), name: 'Mara', message: 'Go late' }] },
    ]);
    return made;
  });
  return { meals, list, cafe };
}

/** Every row of the journal, and a hash of every picture file. */
export async function snapshot({ db, files }) {
  const rows = { pictures: await db.all('SELECT id, state, width, height FROM pictures ORDER BY id'), files: {} };
  for (const table of ['places', 'reviews', 'photos', 'lists', 'listEntries']) {
    rows[table] = await db.all(`SELECT * FROM ${table} ORDER BY id`);
  }
  for (const path of (await files.list('pictures')).sort()) {
    rows.files[path] = createHash('sha256')
      .update(await files.read(path))
      .digest('hex');
  }
  return rows;
}

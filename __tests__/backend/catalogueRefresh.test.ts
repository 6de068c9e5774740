import { spawnSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { anotherDevice, signedOutDevice, signUpDevice } from '@/dev/accounts';
import { addToCatalogue } from '@/dev/catalogue';
import { localSupabase } from '@/dev/localSupabase';
import { serverSql } from '@/dev/serverSql';
import { cellOf } from '@/lib/places/cells';
import { uncorrected } from '@/lib/places/corrections';
import { editPlace } from '@/lib/places/editing';
import { keepPlaces, placeFrom, readPlace } from '@/lib/places/records';
import { refreshSavedPlaces } from '@/lib/places/refresh';
import { syncOnce } from '@/lib/sync/run';

const lunch = [{ day: 1, open: '12:00', close: '15:00' }];
const dinner = [{ day: 5, open: '19:00', close: '02:00' }];
const breakfast = [{ day: 7, open: '08:00', close: '11:00' }];

async function savedOn(services) {
  const [facts] = await addToCatalogue([
    { name: 'Morning Crumb', lat: -55.01, lng: 5.01, hours: lunch, timezone: 'UTC' },
  ]);
  await services.db.write((tx) => keepPlaces(tx, [placeFrom(facts)]));
  return facts;
}

test('a saved place picks up new hours and a closure, and the server is told only its cell', async () => {
  const requests = [];
  const { services } = await signedOutDevice({ fetch: (url, init) => (requests.push(init.body), fetch(url, init)) });
  await refreshSavedPlaces(services);
  expect(requests).toEqual([]);

  const facts = await savedOn(services);
  await addToCatalogue([{ ...facts, hours: dinner }]);
  await refreshSavedPlaces(services);
  await refreshSavedPlaces(services);
  expect(await readPlace(services.db, facts.id)).toMatchObject({ hours: dinner });
  expect(requests.map((body) => JSON.parse(body))).toEqual([
    {},
    { cells: [cellOf(facts)], revised_after: 'epoch' },
    {},
  ]);

  await addToCatalogue([{ ...facts, closedPermanently: true }]);
  await refreshSavedPlaces(services);
  expect(await readPlace(services.db, facts.id)).toMatchObject({ closedPermanently: true });
});

test('a refresh goes under corrections, even a pin moved to another town', async () => {
  const { services } = await signedOutDevice();
  const facts = await savedOn(services);
  await editPlace(services, placeFrom(facts), { hours: breakfast, pin: { lat: -56, lng: 6 } });
  const [revised] = await addToCatalogue([{ ...facts, name: 'Evening Crumb', hours: dinner }]);
  await refreshSavedPlaces(services);

  const place = await readPlace(services.db, facts.id);
  expect(place).toMatchObject({ name: 'Evening Crumb', hours: breakfast, lat: -56 });
  expect(uncorrected(place)).toEqual(revised);
});

test('a refresh on one phone never undoes an earlier correction from another, and nobody else gets it', async () => {
  const account = await signUpDevice();
  const [phone, tablet] = [account.services, (await anotherDevice(account)).services];
  const facts = await savedOn(phone);
  await syncOnce(phone);
  await syncOnce(tablet);

  await editPlace(phone, placeFrom(facts), { hours: breakfast });
  await addToCatalogue([{ ...facts, name: 'Evening Crumb', hours: dinner }]);
  await refreshSavedPlaces(tablet);
  for (const device of [tablet, phone, tablet]) await syncOnce(device);

  for (const device of [phone, tablet]) {
    await refreshSavedPlaces(device);
    expect(await readPlace(device.db, facts.id)).toMatchObject({ name: 'Evening Crumb', hours: breakfast });
  }
  expect(await serverSql('select hours from places where id = $1', [facts.id])).toEqual([{ hours: dinner }]);
});

describe('npm run places:load', () => {
  const folder = mkdtempSync(join(tmpdir(), 'places-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const firstId = randomInt(2 ** 40, 2 ** 47);
  const node = (index, tags) => ({ type: 'node', id: firstId + index, lat: -54.42, lon: 3.36, tags });

  function load(elements, key = localSupabase().serviceKey) {
    const path = join(folder, 'town.json');
    writeFileSync(path, JSON.stringify({ elements }));
    const env = { ...process.env, EXPO_PUBLIC_SUPABASE_URL: localSupabase().url, SUPABASE_SERVICE_ROLE_KEY: key };
    return spawnSync('npm', ['run', '--silent', 'places:load', '--', path], { env, encoding: 'utf8' });
  }

  test('updates in place and deletes nothing', async () => {
    const cafes = ['Dropped', 'Gone', 'Renamed', 'Same'].map((name, index) => node(index, { amenity: 'cafe', name }));
    expect(load(cafes).stderr).toContain('4 places, 4 new, 0 updated');
    const later = [node(1, { 'disused:amenity': 'cafe' }), node(2, { amenity: 'cafe', name: 'New name' }), cafes[3]];
    expect(load(later).stderr).toContain('0 new, 2 updated');

    const rows = await serverSql('select name, closed_permanently from places where provider_id = any($1) order by 1', [
      cafes.map(({ id }) => `node/${id}`),
    ]);
    expect(rows.map((row) => Object.values(row).join())).toEqual([
      'Dropped,false',
      'Gone,true',
      'New name,false',
      'Same,false',
    ]);
  });

  test('says so when it is given the public key', () => {
    const { status, stderr } = load([node(9, { amenity: 'cafe', name: 'Crumb' })], localSupabase().anonKey);
    expect(stderr).toContain('secret key, not the public one');
    expect(status).toBe(1);
  });
});

import { signedOutDevice, signUpDevice } from '@/dev/accounts';
import { addToCatalogue, removeFromCatalogue } from '@/dev/catalogue';
import { serverSql } from '@/dev/serverSql';
import { cellOf, fetchCells } from '@/lib/places/catalogue';
import { fetchAround, fetchCandidates } from '@/lib/places/catalogueSearch';
import { nearestFirst, rankMatches } from '@/lib/places/ranking';
import { typedWords } from '@/lib/places/searchWords';
import { rpc, unwrap } from '@/lib/remote/calls';

// A town in the South Pacific, far from whatever else the catalogue holds.
const HERE = { lat: -48.87432, lng: -123.39417 };
const north = (metres) => ({ lat: HERE.lat + metres / 111_195, lng: HERE.lng });
const namesOf = (places) => places.map(({ name }) => name);

let services;
const requests = [];
const added = [];

async function add(places) {
  const made = await addToCatalogue(places);
  added.push(...made);
  return made;
}

async function search(text, near = HERE) {
  const words = typedWords(text);
  return rankMatches(await fetchCandidates(services, words, near), words, near);
}

beforeAll(async () => {
  ({ services } = await signedOutDevice({ fetch: (url, init) => (requests.push(init.body), fetch(url, init)) }));
  await add([
    { name: 'Forno Basso', category: 'Pizza', ...north(40) },
    { name: 'Forno Alto', ...north(1500) },
    { name: 'Forno Vecchio', closedPermanently: true, ...north(30) },
    { name: 'Crème Brûlée', ...north(200) },
    { name: 'Joe’s Smørrebrød', ...north(210) },
    { name: 'The Red Lion', ...north(220) },
    { name: 'Salt & Lime', category: 'Peruvian', ...north(230) },
    { name: '回転寿司まつば', ...north(240) },
    { name: 'ラーメン横丁', ...north(250) },
    { name: 'Пельменная Ёлка', ...north(260) },
    { name: 'مطعم الياسمين', ...north(270) },
    { name: '할매순대국', ...north(280) },
    { name: 'Quillfeather Rooms', lat: 80.1, lng: 20.1 },
  ]);
});
afterAll(() => removeFromCatalogue(added));

test('three letters find the place across the street, ahead of a farther or a closed one', async () => {
  expect(namesOf(await search('for'))[0]).toBe('Forno Basso');
  expect(namesOf(await search('for', north(1450)))[0]).toBe('Forno Alto');
  expect((await search('forno vec'))[0]).toMatchObject({ closedPermanently: true, source: 'provider' });
});

test.each([
  ['CREME brulee', 'Crème Brûlée'],
  ['joes smorrebrod', 'Joe’s Smørrebrød'],
  ['basso forno', 'Forno Basso'],
  ['fonro basso', 'Forno Basso'],
  ['teh red lion', 'The Red Lion'],
  ['redlion', 'The Red Lion'],
  ['peruvian', 'Salt & Lime'],
  ['peruvian food', 'Salt & Lime'],
  ['the salt and lime', 'Salt & Lime'],
  ['perubian', 'Salt & Lime'],
  ['寿司', '回転寿司まつば'],
  ['らーめん', 'ラーメン横丁'],
  ['елка', 'Пельменная Ёлка'],
  ['пельменая', 'Пельменная Ёлка'],
  ['ياسمين', 'مطعم الياسمين'],
  ['순대', '할매순대국'],
])('"%s" finds %s', async (text, name) => {
  expect(namesOf(await search(text))[0]).toBe(name);
});

test('a name is found on the other side of the world, with a typo, and with no position', async () => {
  expect(namesOf(await search('quilfeather'))).toEqual(['Quillfeather Rooms']);
  expect(namesOf(await search('quill feather'))[0]).toBe('Quillfeather Rooms');
  expect(namesOf(await search('quillf', null))[0]).toBe('Quillfeather Rooms');
});

test('only the words and a position rounded to a kilometre leave the phone', async () => {
  requests.length = 0;
  await search('Forno B');
  await fetchAround(services, HERE);
  const rounded = { near_lat: -48.87, near_lng: -123.39 };
  expect(requests.map((body) => JSON.parse(body))).toEqual([{ words: ['forno', 'b'], ...rounded }, rounded]);
});

test('symbols are plain text, and too many words are refused', async () => {
  for (const words of [[], [''], [null], ["'", '\\', "a'|'b", ':*', '%', '!(']]) {
    expect(await rpc(services.remote, 'search_places', { words })).toEqual([]);
  }
  expect(namesOf(await search(`forno basso ${'forno '.repeat(40)}`))[0]).toBe('Forno Basso');
  await expect(fetchCandidates(services, Array(13).fill('a'), null)).rejects.toThrow('too_many_words');
});

test('in a crowded quarter, the nearest places are still the first, and a cell comes whole', async () => {
  const corner = { lat: -50.0149, lng: -130.0149 };
  const crowd = await add(
    Array.from({ length: 2116 }, (_, index) => ({
      name: `Kiosk ${index}`,
      lat: corner.lat + Math.floor(index / 46) * 0.0003,
      lng: corner.lng + (index % 46) * 0.0003,
    })),
  );
  const around = nearestFirst(await fetchAround(services, corner), corner);
  expect(around.slice(0, 10)).toEqual(nearestFirst(crowd, corner).slice(0, 10));
  expect(namesOf(await fetchCells(services, [cellOf(corner)])).sort()).toEqual(namesOf(crowd).sort());
});

test('Around you leaves out closed places, and looks across the date line', async () => {
  await add([{ name: 'Yesterday Café', lat: -60, lng: -179.999 }]);
  expect(namesOf(nearestFirst(await fetchAround(services, HERE), HERE))[0]).toBe('Forno Basso');
  expect(namesOf(await fetchAround(services, { lat: -60, lng: 179.99 }))).toEqual(['Yesterday Café']);
});

test('no client can write the catalogue', async () => {
  const [{ id, name }] = added;
  for (const { remote } of [services, (await signUpDevice()).services]) {
    await expect(unwrap(remote.from('places').update({ name: 'Mine' }).eq('id', id))).rejects.toThrow(/permission/);
    await expect(unwrap(remote.from('places').delete().eq('id', id))).rejects.toThrow(/permission/);
    await expect(rpc(remote, 'load_places', { batch: [], closures: [id] })).rejects.toThrow(/permission/);
  }
  expect(await serverSql('select name from places where id = $1 and not closed_permanently', [id])).toEqual([{ name }]);
});

import { limits } from '@/constants/limits';
import { isCalendarDate } from '@/lib/base/dates';
import { UserError } from '@/lib/base/errors';
import { isId } from '@/lib/base/ids';
import { mapPaced, type Pace } from '@/lib/base/pacing';
import { lengthOf } from '@/lib/base/text';
import type { HoursRange, PlaceFacts, Tip } from '@/lib/base/types';
import { FORMAT, VERSION, type Journal, type PartLabel, type Rows, type Stamp } from './format';

type Check = (value: unknown) => boolean;
type Fields<T> = Record<keyof T, Check>;
type Json = Record<string, unknown>;

const isObject = (value: unknown): value is Json => typeof value === 'object' && value !== null;
const flag: Check = (value) => typeof value === 'boolean';
const between =
  (low: number, high: number): Check =>
  (value) =>
    typeof value === 'number' && value >= low && value <= high;
const text =
  (most: number): Check =>
  (value) =>
    typeof value === 'string' && (value.length <= most || lengthOf(value) <= most);
const matching =
  (pattern: RegExp): Check =>
  (value) =>
    typeof value === 'string' && pattern.test(value);
const oneOf =
  (...allowed: unknown[]): Check =>
  (value) =>
    allowed.includes(value);
const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const shaped =
  (fields: Record<string, Check>): Check =>
  (value) =>
    isObject(value) && Object.keys(fields).every((name) => fields[name](value[name]));

const instant = between(0, 8.64e15);
const position = between(-(2 ** 31), 2 ** 31 - 1);
const label = text(1000);
const time = matching(/^\d\d:\d\d$/);

const stamp: Fields<Stamp> = { updatedAt: instant, deviceId: label };
const hoursRange: Fields<HoursRange> = { day: oneOf(1, 2, 3, 4, 5, 6, 7), open: time, close: time };
const tip: Fields<Tip> = { userId: label, name: label, message: label };

const placeFacts: Fields<PlaceFacts> & Record<string, Check> = {
  id: isId,
  providerId: orNull(label),
  name: label,
  lat: orNull(between(-90, 90)),
  lng: orNull(between(-180, 180)),
  address: orNull(label),
  category: orNull(label),
  hours: orNull(listOf(shaped(hoursRange))),
  timezone: orNull(label),
  closedPermanently: flag,
  source: oneOf('provider', 'manual', 'import'),
};

const someFacts: Check = (value) =>
  isObject(value) && Object.keys(placeFacts).every((name) => !(name in value) || placeFacts[name](value[name]));

const PART_LABEL: Fields<PartLabel> = { exportedAt: instant, part: between(1, 9999), parts: between(1, 9999) };

/** Every field that is written, with what it must be when it is read. */
const TABLES: { [Name in keyof Rows]: Fields<Rows[Name][number]> } = {
  places: { ...placeFacts, original: orNull(someFacts), sharedBy: orNull(label), ...stamp },
  reviews: {
    id: isId,
    placeId: isId,
    dish: text(limits.dish),
    note: text(limits.note),
    verdict: oneOf('gem', 'disappointment', null),
    visitedOn: isCalendarDate,
    published: flag,
    audience: oneOf('followers', 'private'),
    coverPhotoId: orNull(isId),
    createdAt: instant,
    ownerId: orNull(label),
    ...stamp,
  },
  photos: { id: isId, reviewId: isId, position, pictureId: isId, ...stamp },
  pictures: { id: isId, width: orNull(position), height: orNull(position), file: label, smallFile: label },
  lists: { id: isId, name: text(limits.listName), icon: label, position, ...stamp },
  listEntries: {
    id: isId,
    listId: isId,
    placeId: isId,
    note: text(limits.entryNote),
    tips: listOf(shaped(tip)),
    addedAt: instant,
    ...stamp,
  },
};
const TABLE_NAMES = Object.keys(TABLES) as (keyof Rows)[];

function only(fields: object, row: object): Json {
  const kept: Json = {};
  for (const name in fields) kept[name] = (row as Json)[name];
  return kept;
}

/** One row a line, so that it can be read, searched and compared as text. */
export async function writeJournal(journal: Journal, pace: Pace): Promise<string> {
  const head = { format: FORMAT, version: VERSION, ...only(PART_LABEL, journal) };
  const members = Object.entries(head).map(([name, value]) => `"${name}": ${JSON.stringify(value)}`);
  for (const name of TABLE_NAMES) {
    const lines = await mapPaced<object, string>(
      journal[name],
      pace,
      (row) => `\n${JSON.stringify(only(TABLES[name], row))}`,
    );
    members.push(`"${name}": [${lines.join(',')}]`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}

/** Goes only as far as the version, so that a newer archive is called that, and not damaged. */
export function openJournal(source: string): Json {
  let json: unknown;
  try {
    json = JSON.parse(source);
  } catch (cause) {
    throw new UserError('archive.refused.damaged', {}, { cause });
  }
  if (!isObject(json) || json.format !== FORMAT) throw new UserError('archive.refused.foreign');
  if (typeof json.version === 'number' && json.version > VERSION) throw new UserError('archive.refused.newer');
  return json;
}

function holdsTogether(rows: Rows): boolean {
  const ids = (name: keyof Rows) => new Set(rows[name].map(({ id }) => id));
  const [places, reviews, pictures, lists] = [ids('places'), ids('reviews'), ids('pictures'), ids('lists')];
  return (
    TABLE_NAMES.every((name) => ids(name).size === rows[name].length) &&
    rows.places.every(({ lat, lng }) => (lat === null) === (lng === null)) &&
    rows.reviews.every(({ placeId, published, verdict }) => places.has(placeId) && (!published || verdict !== null)) &&
    rows.photos.every(({ reviewId, pictureId }) => reviews.has(reviewId) && pictures.has(pictureId)) &&
    rows.listEntries.every(({ listId, placeId }) => lists.has(listId) && places.has(placeId))
  );
}

export async function readJournal(json: Json, pace: Pace): Promise<Journal> {
  const damaged = new UserError('archive.refused.damaged');
  if (json.version !== VERSION || !shaped(PART_LABEL)(json)) throw damaged;
  const checked: object = only(PART_LABEL, json);
  for (const name of TABLE_NAMES) {
    const [rows, fits] = [json[name], shaped(TABLES[name])];
    if (!Array.isArray(rows)) throw damaged;
    const kept = await mapPaced(rows, pace, (row) => {
      if (!fits(row)) throw damaged;
      return only(TABLES[name], row);
    });
    Object.assign(checked, { [name]: kept });
  }
  const journal = checked as Journal;
  if (!holdsTogether(journal)) throw damaged;
  return journal;
}

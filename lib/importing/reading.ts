import { UserError } from '@/lib/base/errors';
import type { LatLng } from '@/lib/base/types';

const MOST_MEGABYTES = 50;
export const MOST_BYTES = MOST_MEGABYTES * 2 ** 20;
const MOST_PLACEMARKS = 50_000;
const MOST_LEVELS = 100;

export type NoPinReason = 'noPosition' | 'addressOnly' | 'lineOrArea' | 'badPosition';

/** One saved place, as its file has it. Text that the file lacks is empty. */
export interface Placemark {
  name: string;
  address: string;
  note: string;
  position: LatLng | NoPinReason;
}

/** What has been found so far, in one file or across the files of an archive. */
export interface Reading {
  placemarks: Placemark[];
  /** To other files, in the archive or on the web. None is followed. */
  links: string[];
  /** Takeout's lists in CSV, which have no positions. */
  tables: number;
  unpackedBytes: number;
}

export const hasPin = (placemark: Placemark): placemark is Placemark & { position: LatLng } =>
  typeof placemark.position !== 'string';

export const damaged = (cause?: unknown) => new UserError('importing.errors.damaged', {}, { cause });
export const otherKind = () => new UserError('importing.errors.otherKind');
export const tooLarge = () => new UserError('importing.errors.tooLarge', { most: MOST_MEGABYTES });

export function checkSize(bytes: number): void {
  if (bytes > MOST_BYTES) throw tooLarge();
}

export function checkDepth(levels: number): void {
  if (levels > MOST_LEVELS) throw new UserError('importing.errors.tooDeep', { most: MOST_LEVELS });
}

export function checkCount(placemarks: number): void {
  if (placemarks > MOST_PLACEMARKS) throw new UserError('importing.errors.tooMany', { most: MOST_PLACEMARKS });
}

/** Why a file that could be read still has nothing to import. Null when it has something. */
export function whyNothingToImport({ placemarks, links, tables }: Reading): UserError | null {
  if (placemarks.some(hasPin)) return null;
  if (placemarks.some(({ position }) => position === 'addressOnly'))
    return new UserError('importing.errors.addressOnly');
  if (placemarks.some(({ position }) => position === 'badPosition'))
    return new UserError('importing.errors.badPositions');
  if (placemarks.length > 0) return new UserError('importing.errors.noPins');
  if (tables > 0) return new UserError('importing.errors.table');
  return new UserError(links.length > 0 ? 'importing.errors.linkOnly' : 'importing.errors.empty');
}

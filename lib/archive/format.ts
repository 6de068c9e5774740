// What an archive holds. docs/formats.md describes it, and every later release must go on reading it.
import type { Job } from '@/lib/base/pacing';
import type { Instant, List, ListEntry, Photo, Place, Review, SyncMarks } from '@/lib/base/types';

export const FORMAT = 'dishmanac-journal';

/** Goes up only when an older release would misread the file. Fields that a release does not know are ignored. */
export const VERSION = 1;

export const JOURNAL_FILE = 'journal.json';
export const CHECKSUMS_FILE = 'checksums.sha256';

export const MEGABYTE = 2 ** 20;

export type Stamp = Pick<SyncMarks, 'updatedAt' | 'deviceId'>;

export type ArchivedPlace = Omit<Place, 'deletedAt'> & Stamp;
export type ArchivedReview = Omit<Review, 'deletedAt'> & Stamp & Pick<SyncMarks, 'ownerId'>;
export type ArchivedPhoto = Pick<Photo, 'id' | 'reviewId' | 'position' | 'pictureId'> & Stamp;
export type ArchivedList = Omit<List, 'deletedAt'> & Stamp;
export type ArchivedEntry = Omit<ListEntry, 'removedAt'> & Stamp;

export interface ArchivedPicture {
  id: string;
  width: number | null;
  height: number | null;
  /** Names inside the zip. They are only ever looked up there, and never used as paths on the phone. */
  file: string;
  smallFile: string;
}

export interface Rows {
  places: ArchivedPlace[];
  reviews: ArchivedReview[];
  photos: ArchivedPhoto[];
  pictures: ArchivedPicture[];
  lists: ArchivedList[];
  listEntries: ArchivedEntry[];
}

export interface PartLabel {
  exportedAt: Instant;
  /** Counted from 1. */
  part: number;
  parts: number;
}

export type Journal = PartLabel & Rows;

/** SHA-256 in lower-case hex. The platform's own is many times faster than a zip's CRC worked out in JavaScript. */
export type Digest = (bytes: Uint8Array) => Promise<string>;

export interface Task extends Job {
  digest: Digest;
}

export const VERDICTS = ['gem', 'disappointment'] as const;
export type Verdict = (typeof VERDICTS)[number];
export type VerdictFilter = Verdict | 'all';
export type Audience = 'followers' | 'private';

/** Milliseconds since 1970. */
export type Instant = number;

/** YYYY-MM-DD. It has no time zone, so it never shifts when the user travels. */
export type CalendarDate = string;

export interface LatLng {
  lat: number;
  lng: number;
}

/** Day 1 is Monday. A range that closes at or before its opening time runs past midnight. */
export interface HoursRange {
  day: number;
  open: string;
  close: string;
}

/** What is true of a place for everyone: a catalogue row, or the snapshot that a friend receives. */
export interface PlaceFacts {
  id: string;
  providerId: string | null;
  name: string;
  lat: number | null;
  lng: number | null;
  address: string | null;
  category: string | null;
  hours: HoursRange[] | null;
  timezone: string | null;
  closedPermanently: boolean;
  source: 'provider' | 'manual' | 'import';
}

/** The user's own copy of a place. Its fields already hold their corrections. */
export interface Place extends PlaceFacts {
  /** The catalogue's values for the fields that the user corrected. */
  original: Partial<PlaceFacts> | null;
  /** The friend whose private place this is. */
  sharedBy: string | null;
  deletedAt: Instant | null;
}

export interface Review {
  id: string;
  placeId: string;
  dish: string;
  note: string;
  verdict: Verdict | null;
  visitedOn: CalendarDate;
  /** False for a draft. Drafts sync too, so this is apart from the sync state. */
  published: boolean;
  audience: Audience;
  coverPhotoId: string | null;
  createdAt: Instant;
  deletedAt: Instant | null;
}

/** A slot in a review. Editing points it at a new picture. */
export interface Photo {
  id: string;
  reviewId: string;
  position: number;
  pictureId: string;
  remoteKey: string | null;
  uploadState: 'pending' | 'uploaded' | 'failed';
  deletedAt: Instant | null;
}

/** Enough to draw anyone's photo: from the picture's files, or else from the server. */
export type PhotoRef = Pick<Photo, 'pictureId' | 'remoteKey'>;
export type PhotoSize = 'small' | 'full';

export interface List {
  id: string;
  name: string;
  icon: string;
  position: number;
  deletedAt: Instant | null;
}

/** Who recommended a place and why, kept with the list entry so that it outlives the Inbox. */
export interface Tip {
  userId: string;
  name: string;
  message: string;
}

export interface ListEntry {
  id: string;
  listId: string;
  placeId: string;
  note: string;
  tips: Tip[];
  addedAt: Instant;
  removedAt: Instant | null;
}

export interface Person {
  id: string;
  handle: string;
  displayName: string;
  avatarKey: string | null;
}

/** What every synced row carries beside its content. */
export interface SyncMarks {
  /** Null until the row joins an account. */
  ownerId: string | null;
  /** With `deviceId` to break ties, this decides which of two versions wins. */
  updatedAt: Instant;
  deviceId: string;
  dirty: boolean;
}

export type Stored<T> = T & SyncMarks;

export interface Identity {
  deviceId: string;
  /** Whoever is signed in now. New rows belong to them. */
  accountId: string | null;
}

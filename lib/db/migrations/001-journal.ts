export type JournalTable =
  | 'places'
  | 'seenPlaces'
  | 'reviews'
  | 'photos'
  | 'pictures'
  | 'pictureHolds'
  | 'lists'
  | 'listEntries'
  | 'workInProgress';

const SYNC_MARKS = `
  ownerId TEXT,
  updatedAt INTEGER NOT NULL,
  deviceId TEXT NOT NULL,
  dirty INTEGER NOT NULL`;

const PLACE_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  providerId TEXT,
  name TEXT NOT NULL,
  folded TEXT NOT NULL,
  lat REAL,
  lng REAL,
  address TEXT,
  category TEXT,
  hours TEXT,
  timezone TEXT,
  closedPermanently INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('provider', 'manual', 'import')),
  original TEXT,
  sharedBy TEXT,
  deletedAt INTEGER`;

// Synced tables have no foreign keys between them: a page of a pull may bring a child before its parent. Reads join
// them, so a row shows once its parent is there.
export const journal = `
CREATE TABLE places (${PLACE_COLUMNS}, ${SYNC_MARKS}, CHECK ((lat IS NULL) = (lng IS NULL)));
CREATE INDEX placesByPin ON places (lat, lng);

-- Places met in search, on the wall or in the Inbox that are not part of the journal.
CREATE TABLE seenPlaces (${PLACE_COLUMNS});

CREATE TABLE reviews (
  id TEXT PRIMARY KEY NOT NULL,
  placeId TEXT NOT NULL,
  verdict TEXT CHECK (verdict IN ('gem', 'disappointment')),
  visitedOn TEXT NOT NULL,
  published INTEGER NOT NULL,
  audience TEXT NOT NULL CHECK (audience IN ('followers', 'private')),
  coverPhotoId TEXT,
  createdAt INTEGER NOT NULL,
  deletedAt INTEGER,
  ${SYNC_MARKS},
  folded TEXT NOT NULL,
  dish TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK (NOT published OR verdict IS NOT NULL)
);
CREATE INDEX reviewsByDate ON reviews (published, visitedOn, createdAt, id) WHERE deletedAt IS NULL;
CREATE INDEX reviewsByVerdict ON reviews (published, verdict, visitedOn, createdAt, id) WHERE deletedAt IS NULL;
CREATE INDEX reviewsByPlace ON reviews (placeId, published, visitedOn, createdAt, id, verdict) WHERE deletedAt IS NULL;

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  reviewId TEXT NOT NULL,
  position INTEGER NOT NULL,
  pictureId TEXT NOT NULL,
  remoteKey TEXT,
  uploadState TEXT NOT NULL CHECK (uploadState IN ('pending', 'uploaded', 'failed')),
  deletedAt INTEGER,
  ${SYNC_MARKS}
);
CREATE INDEX photosByReview ON photos (reviewId, position, id) WHERE deletedAt IS NULL;
CREATE INDEX photosByPicture ON photos (pictureId);

CREATE TABLE pictures (
  id TEXT PRIMARY KEY NOT NULL,
  state TEXT NOT NULL,
  sourceName TEXT,
  baseId TEXT,
  edits TEXT,
  width INTEGER,
  height INTEGER,
  createdAt INTEGER NOT NULL
);
CREATE INDEX picturesByState ON pictures (state);

-- Keeps pictures that no photo row points at, such as those of a meal still being written.
CREATE TABLE pictureHolds (holder TEXT NOT NULL, pictureId TEXT NOT NULL, PRIMARY KEY (holder, pictureId)) WITHOUT ROWID;

CREATE TABLE lists (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  icon TEXT NOT NULL,
  position INTEGER NOT NULL,
  deletedAt INTEGER,
  ${SYNC_MARKS}
);

CREATE TABLE listEntries (
  id TEXT PRIMARY KEY NOT NULL,
  listId TEXT NOT NULL,
  placeId TEXT NOT NULL,
  addedAt INTEGER NOT NULL,
  removedAt INTEGER,
  ${SYNC_MARKS},
  tips TEXT NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX entriesByList ON listEntries (listId, addedAt) WHERE removedAt IS NULL;
CREATE INDEX entriesByPlace ON listEntries (placeId) WHERE removedAt IS NULL;

CREATE TABLE workInProgress (reviewId TEXT PRIMARY KEY NOT NULL, draft TEXT NOT NULL);
`;

export type InboxTable =
  | 'unsentActions'
  | 'inboxItems'
  | 'inboxSections'
  | 'sentPlaces'
  | 'deliveries'
  | 'verdictOffers'
  | 'notificationPrefs';

export const inbox = `
-- Social actions that the server has not confirmed, in the order they were taken.
CREATE TABLE unsentActions (
  turn INTEGER PRIMARY KEY AUTOINCREMENT,
  ownerId TEXT NOT NULL,
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  action TEXT NOT NULL,
  UNIQUE (ownerId, kind, subject)
);

-- The rest belong to whoever is signed in, and are emptied when they sign out.
CREATE TABLE inboxItems (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  cardId TEXT NOT NULL,
  fromId TEXT NOT NULL,
  position INTEGER NOT NULL,
  read INTEGER NOT NULL,
  state TEXT,
  item TEXT NOT NULL
);
CREATE INDEX inboxItemsByCard ON inboxItems (cardId);

CREATE TABLE inboxSections (kind TEXT PRIMARY KEY NOT NULL, next INTEGER, unreadAfter INTEGER NOT NULL);

CREATE TABLE sentPlaces (
  friendId TEXT NOT NULL,
  placeId TEXT NOT NULL,
  sentAt INTEGER NOT NULL,
  PRIMARY KEY (friendId, placeId)
) WITHOUT ROWID;

-- How a recommendation fared, until the user has been told.
CREATE TABLE deliveries (id TEXT PRIMARY KEY NOT NULL, outgoing TEXT NOT NULL, refusals TEXT NOT NULL);

CREATE TABLE verdictOffers (friendId TEXT NOT NULL, placeId TEXT NOT NULL, PRIMARY KEY (placeId, friendId)) WITHOUT ROWID;

CREATE TABLE notificationPrefs (name TEXT PRIMARY KEY NOT NULL, enabled INTEGER NOT NULL);
`;

export type SyncTable = 'syncCursors' | 'backlog' | 'friendPictures';

const unsentIndex = (table: string) => `CREATE INDEX ${table}Unsent ON ${table} (ownerId) WHERE dirty;`;

export const sync = `
${['places', 'reviews', 'photos', 'lists', 'listEntries'].map(unsentIndex).join('\n')}
CREATE INDEX photosToUpload ON photos (ownerId) WHERE remoteKey IS NULL AND deletedAt IS NULL;

-- How far each account has been pulled. It is here so that it commits with the rows that it counts.
CREATE TABLE syncCursors (accountId TEXT PRIMARY KEY NOT NULL, version INTEGER NOT NULL);

-- Meals that were published before they had an account. Sharing them notifies nobody.
CREATE TABLE backlog (reviewId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
CREATE TRIGGER joinBacklog AFTER UPDATE OF ownerId ON reviews
WHEN old.ownerId IS NULL AND new.ownerId IS NOT NULL AND old.published
BEGIN
  INSERT INTO backlog SELECT new.id WHERE new.id NOT IN backlog;
END;

-- The cached files of friends' photos, so that the oldest can make room.
CREATE TABLE friendPictures (path TEXT PRIMARY KEY NOT NULL, bytes INTEGER NOT NULL);
`;

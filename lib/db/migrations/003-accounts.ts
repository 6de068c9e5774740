export type AccountTable = 'accounts';

// A later migration that changes one of the journal's tables changes its twin here in the same way.
const twin = (table: string) => `
CREATE TABLE ${table}Aside AS SELECT CAST(NULL AS TEXT) AS keptFor, * FROM ${table} WHERE 0;`;

export const accounts = `
-- Whoever is signed in, and everyone whose journal is on this device. The handle is null until it is claimed.
CREATE TABLE accounts (
  id TEXT PRIMARY KEY NOT NULL,
  email TEXT NOT NULL,
  handle TEXT,
  displayName TEXT,
  avatarKey TEXT,
  hasLogin INTEGER NOT NULL,
  ownsJournal INTEGER NOT NULL
);
CREATE UNIQUE INDEX oneLogin ON accounts (hasLogin) WHERE hasLogin;
CREATE UNIQUE INDEX oneJournalOwner ON accounts (ownsJournal) WHERE ownsJournal;

-- Whose work in progress it was at sign-out.
CREATE TABLE workOwners (reviewId TEXT PRIMARY KEY NOT NULL, ownerId TEXT NOT NULL);

-- Journals set aside while another account uses the device. No screen reads these.
${['places', 'reviews', 'photos', 'lists', 'listEntries', 'workInProgress'].map(twin).join('')}
`;

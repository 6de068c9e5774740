export type PeopleTable = 'friends' | 'friendMeals' | 'reactions' | 'suggestions';

const PERSON_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  handle TEXT NOT NULL,
  displayName TEXT NOT NULL,
  avatarKey TEXT`;

export const people = `
-- These three are copies of what the server last said, for reading offline.
CREATE TABLE friends (
  ${PERSON_COLUMNS},
  folded TEXT NOT NULL,
  following INTEGER NOT NULL,
  followsMe INTEGER NOT NULL,
  blocked INTEGER NOT NULL
);

CREATE TABLE friendMeals (
  id TEXT PRIMARY KEY NOT NULL,
  verdict TEXT NOT NULL,
  visitedOn TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  keptAt INTEGER NOT NULL,
  authorId TEXT AS (json_extract(author, '$.id')) STORED,
  placeId TEXT AS (json_extract(place, '$.id')) STORED,
  lat REAL AS (json_extract(place, '$.lat')) STORED,
  author TEXT NOT NULL,
  place TEXT NOT NULL,
  coverAt INTEGER NOT NULL,
  photos TEXT NOT NULL,
  dish TEXT NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX friendMealsByTime ON friendMeals (createdAt, id);

CREATE TABLE reactions (id TEXT PRIMARY KEY NOT NULL, mine TEXT, tally TEXT NOT NULL, people TEXT);

-- Contacts who have an account. This never leaves the phone.
CREATE TABLE suggestions (
  ${PERSON_COLUMNS},
  contactName TEXT NOT NULL,
  matchedBy TEXT NOT NULL CHECK (matchedBy IN ('email', 'phone')),
  createdAt INTEGER NOT NULL,
  read INTEGER NOT NULL,
  dismissed INTEGER NOT NULL
);
`;

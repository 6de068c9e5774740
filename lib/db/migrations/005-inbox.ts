export type InboxTable = 'unsentActions';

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
`;

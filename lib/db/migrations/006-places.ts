export type PlaceTable = 'catalogueChecks';

// Which revision of the catalogue each saved place was last compared with. Anything that rewrites a place, such as a
// pull or a restore, may bring back older facts, so it undoes the check.
export const places = `
CREATE TABLE catalogueChecks (placeId TEXT PRIMARY KEY NOT NULL, revision TEXT NOT NULL) WITHOUT ROWID;
CREATE TRIGGER uncheckRewrittenPlace AFTER UPDATE OF name, lat, lng, hours, closedPermanently, original ON places
  BEGIN DELETE FROM catalogueChecks WHERE placeId = old.id; END;
CREATE TRIGGER uncheckDeletedPlace AFTER DELETE ON places
  BEGIN DELETE FROM catalogueChecks WHERE placeId = old.id; END;
`;

export type PeopleTable = never;

export const people = ``;

export type SyncTable = never;

export const sync = ``;

export type InboxTable = never;

export const inbox = ``;

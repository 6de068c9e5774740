export type AccountTable = never;

export const accounts = ``;

export const tileFolder = null;

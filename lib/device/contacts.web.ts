export const deviceContacts = null;

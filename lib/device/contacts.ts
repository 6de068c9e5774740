import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';

export interface SavedContact {
  name: string;
  phones: string[];
  emails: string[];
}

export interface AddressBook {
  count(): Promise<number>;
  read(offset: number, limit: number): Promise<SavedContact[]>;
}

export type ContactsAccess = 'undetermined' | 'refused' | 'limited' | 'full';

export interface DeviceContacts extends AddressBook {
  access(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
}

function accessFrom({ granted, status, accessPrivileges }: ContactsPermissionResponse): ContactsAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === 'undetermined' ? 'undetermined' : 'refused';
}

/** Null in a browser. */
export const deviceContacts: DeviceContacts | null = {
  access: () => getPermissionsAsync().then(accessFrom),
  requestAccess: () => requestPermissionsAsync().then(accessFrom),
  count: () => Contact.getCount(),
  async read(offset, limit) {
    const fields = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;
    const contacts = await Contact.getAllDetails(fields, { offset, limit });
    return contacts.map(({ fullName, phones, emails }) => ({
      name: fullName ?? '',
      phones: phones?.flatMap(({ number }) => number ?? []) ?? [],
      emails: emails?.flatMap(({ address }) => address ?? []) ?? [],
    }));
  },
};

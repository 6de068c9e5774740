import { createHash } from 'node:crypto';
import * as Contacts from 'expo-contacts';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ContactsCard } from '@/components/people/ContactsCard';
import { SheetHost } from '@/components/ui/prompts/SheetHost';
import { openServices, services } from '@/lib/boot/services';
import { setPreferences } from '@/stores/preferencesStore';
import { usePromptStore } from '@/stores/promptStore';
import { pressControl } from './support/controls';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', EMAILS: 'emails' },
  Contact: { getCount: jest.fn(), getAllDetails: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const ADDRESS_BOOK = [{ fullName: 'Mara Lindqvist', phones: [{ number: '07700 900123' }] }, { fullName: null }];
const PHONE_HASH = createHash('sha256').update('+447700900123').digest('hex');
const BUCKET_ENTRY = { hash: PHONE_HASH, userId: 'mara', handle: 'mara_eats', displayName: 'Mara' };

const invokeFunction = jest.fn(async () => ({ data: { entries: [BUCKET_ENTRY] }, error: null }));
const onChecked = jest.fn();

function ContactsScreen() {
  return (
    <GestureHandlerRootView>
      <ContactsCard onChecked={onChecked} />
      <SheetHost />
    </GestureHandlerRootView>
  );
}

async function startContactCheck(permission) {
  Contacts.getPermissionsAsync.mockResolvedValue(permission);
  Contacts.requestPermissionsAsync.mockResolvedValue(permission);
  renderRouter({ index: ContactsScreen });
  await pressControl('Check contacts');
}

beforeEach(async () => {
  jest.clearAllMocks();
  usePromptStore.setState({ sheets: [] });
  await openServices();
  setPreferences({ homeCountry: 'GB' });
  services().identity.accountId = 'theo';
  services().remote = { rpc: async () => ({ data: [], error: null }), functions: { invoke: invokeFunction } };
  Contacts.Contact.getCount.mockResolvedValue(ADDRESS_BOOK.length);
  Contacts.Contact.getAllDetails.mockResolvedValue(ADDRESS_BOOK);
});

test('an in-app sheet precedes the system permission dialog', async () => {
  await startContactCheck({ granted: false, status: 'undetermined' });
  expect(await screen.findByText('Look for friends in your contacts?')).toBeOnTheScreen();
  expect(Contacts.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied permission offers the system settings', async () => {
  await startContactCheck({ granted: false, status: 'denied' });
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('limited access is reported to the user', async () => {
  await startContactCheck({ granted: true, accessPrivileges: 'limited' });
  await waitFor(() => expect(onChecked).toHaveBeenCalled());
  expect(screen.getByText(/only the contacts you chose/)).toBeOnTheScreen();
});

test('a match has the name from the address book', async () => {
  await startContactCheck({ granted: true });
  await waitFor(() => expect(onChecked).toHaveBeenCalled());
  expect(onChecked.mock.lastCall[0].matches).toMatchObject([{ handle: 'mara_eats', contactName: 'Mara Lindqvist' }]);
});

test('the request contains only hash prefixes', async () => {
  await startContactCheck({ granted: true });
  await waitFor(() => expect(onChecked).toHaveBeenCalled());
  expect(invokeFunction.mock.calls).toEqual([['match-contacts', { body: { prefixes: [PHONE_HASH.slice(0, 5)] } }]]);
});

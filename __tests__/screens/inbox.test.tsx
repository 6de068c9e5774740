import * as Notifications from 'expo-notifications';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import InboxScreen from '@/app/(tabs)/inbox';
import NotificationsScreen from '@/app/settings/notifications';
import { recommend } from '@/components/inbox/recommend';
import { SheetHost } from '@/components/ui/prompts/SheetHost';
import { offerPushes } from '@/hooks/offerPushes';
import { useInboxUpkeep } from '@/hooks/useInboxUpkeep';
import { derivedId } from '@/lib/base/ids';
import { openServices, services } from '@/lib/boot/services';
import { ownPlace } from '@/lib/places/records';
import { useAccountStore } from '@/stores/accountStore';
import { usePromptStore } from '@/stores/promptStore';
import { usePushStore } from '@/stores/pushStore';
import { pressControl } from './support/controls';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-notifications', () => {
  const listen = () => jest.fn(() => ({ remove: () => undefined }));
  return {
    AndroidImportance: { DEFAULT: 5 },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: process.env.EXPO_OS, data: 'first-token' })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    addNotificationReceivedListener: listen(),
    addNotificationResponseReceivedListener: listen(),
    addPushTokenListener: listen(),
  };
});

const personCalled = (name) => ({
  id: derivedId(name),
  handle: name.toLowerCase(),
  displayName: name,
  avatarKey: null,
});
const [theo, mara] = ['Theo', 'Mara'].map(personCalled);
const place = ownPlace(derivedId('place'), { name: 'Pho Lantern', pin: null });
const review = { id: derivedId('review'), cover: null };
const items = [
  { kind: 'recommendation', place, message: 'Go early', verdict: 'gem', dish: '', review: null, state: 'new' },
  { kind: 'follower' },
  { kind: 'reaction', emoji: 'yum', dish: 'Fondant', review },
].map((item, index) => ({ ...item, id: item.kind, position: index + 1, read: false, createdAt: 0, from: mara }));

// These tests are about the phone's side. The same calls meet the real server in the back-end suite.
const ANSWERS = {
  inbox_pages: items.map((item) => ({ kind: item.kind, items: [item], next: null, unreadAfter: 0 })),
  my_people: [{ ...mara, following: false, followsMe: true, blocked: false }],
  recommend: { refusals: { [mara.id]: 'notFriends' } },
};
const server = jest.fn(async (name) => ({ data: ANSWERS[name] ?? [], error: null }));
const from = (table) => ({ select: () => server(table), upsert: (row) => server(table, row) });

function signInAs(me) {
  services().identity.accountId = me?.id ?? null;
  useAccountStore.setState({ status: me ? 'signedIn' : 'signedOut', me });
}

function Upkeep() {
  useInboxUpkeep();
  return null;
}

const Root = () => (
  <GestureHandlerRootView>
    <Stack />
    <SheetHost />
    <Upkeep />
  </GestureHandlerRootView>
);
const Blank = () => null;
const routes = { index: Blank, 'review/[id]': Blank, 'people/[id]': Blank };
const launch = (initialUrl) =>
  renderRouter({ ...routes, _layout: Root, inbox: InboxScreen, notifications: NotificationsScreen }, { initialUrl });

const emit = (addListener, event) => act(async () => addListener.mock.lastCall[0](event));
const tapped = (data) => ({ notification: { request: { content: { data: { userId: theo.id, ...data } } } } });
const expectCall = (...call) => waitFor(() => expect(server).toHaveBeenCalledWith(...call));
const registration = (value) => ['register-push', { body: { platform: process.env.EXPO_OS, value } }];

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  usePromptStore.setState({ sheets: [], snacks: [] });
  usePushStore.setState({ permission: null });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await openServices();
  await services().keyValue.clear();
  services().remote = { rpc: server, functions: { invoke: server }, from };
  signInAs(theo);
});

test('the Inbox draws, and its first news asks for pushes: our sheet first, then the system’s', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  launch('/inbox');

  await screen.findByText('Hear from your friends');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Number(process.env.EXPO_OS === 'android'));
  await pressControl('Continue');

  await expectCall(...registration('first-token'));
  for (const words of ['3 new', 'Pho Lantern', '“Go early”', 'Gem', 'Follow back', 'Mara said Yum'])
    expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('refused, it never asks again and the Inbox still fills', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  launch('/inbox');

  await pressControl('Not now');
  await act(offerPushes);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(server).not.toHaveBeenCalledWith(...registration('first-token'));
  expect(screen.getByText('Pho Lantern')).toBeOnTheScreen();
});

test('the token is registered at sign-in, follows the system’s changes, and goes at sign-out', async () => {
  signInAs(null);
  launch('/');
  await act(async () => undefined);
  expect(server).not.toHaveBeenCalled();

  await act(async () => signInAs(theo));
  await expectCall(...registration('first-token'));

  await emit(Notifications.addPushTokenListener, { type: process.env.EXPO_OS, data: 'second-token' });
  await expectCall(...registration('second-token'));

  Notifications.dismissAllNotificationsAsync.mockClear();
  await act(async () => signInAs(null));
  await expectCall('forget_push_token', { device_token: 'second-token' });
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('tapping a push opens its subject, also when the tap launches the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapped({ kind: 'friendPost', subjectId: review.id }));
  launch('/');
  await waitFor(() => expect(screen).toHavePathname(`/review/${review.id}`));

  await emit(Notifications.addNotificationResponseReceivedListener, tapped({ kind: 'follower', subjectId: mara.id }));
  expect(screen).toHavePathname(`/people/${mara.id}`);

  await emit(
    Notifications.addNotificationResponseReceivedListener,
    tapped({ kind: 'recommendation', subjectId: place.id }),
  );
  expect(await screen.findByText('Pho Lantern')).toBeOnTheScreen();
});

test('a switch is saved, and a permission that was refused leads to the phone’s settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  launch('/notifications');

  await pressControl(/New followers/, 'switch');
  await expectCall('notification_prefs', { user_id: theo.id, new_follower: false });

  await pressControl('Turn on');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a message that reached nobody is there again on the next try', async () => {
  launch('/');
  await act(async () => void recommend({ places: [place] }));
  await pressControl(/Mara/, 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Message'), 'The brisket pho');
  await pressControl('Send to Mara');
  await screen.findByText(/^Mara didn’t get it/);
  await pressControl('OK');

  await act(async () => void recommend({ places: [place] }));

  await screen.findByRole('button', { name: 'Choose a friend' });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The brisket pho');
});

test('a place sent with a disappointment verdict is labelled as a warning', async () => {
  const warning = { ...items[0], verdict: 'disappointment' };
  const pages = [{ kind: warning.kind, items: [warning], next: null, unreadAfter: 0 }];
  services().remote.rpc = async (name) => ({ data: name === 'inbox_pages' ? pages : [], error: null });
  launch('/inbox');

  expect(await screen.findByText(/^Mara says skip it/)).toBeOnTheScreen();
});

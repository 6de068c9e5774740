import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { openServices } from '@/lib/boot/services';
import { takeReport, useSyncStore } from '@/stores/syncStore';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-notifications', () => ({}));

const SETTLED = {
  unsentRows: 0,
  photosToUpload: 0,
  photosToDownload: 0,
  failures: [],
  reviews: new Map(),
  obstacle: null,
};
const report = (changes = {}) => act(async () => takeReport({ ...SETTLED, lastSyncedAt: Date.now(), ...changes }));
const marked = (state) => ({ reviews: new Map([['meal', state]]) });

beforeAll(openServices);
beforeEach(() => useSyncStore.setState(useSyncStore.getInitialState()));

test('a review’s mark is absent while signed out, and then follows its state', async () => {
  render(<SyncMark reviewId="meal" />);
  expect(screen.toJSON()).toBeNull();

  for (const [name, changes] of [
    ['Syncing', marked('syncing')],
    ['Waiting to sync', { ...marked('syncing'), obstacle: 'offline' }],
    ['Sync failed', marked('failed')],
    ['Synced', { obstacle: 'offline' }],
  ]) {
    await report(changes);
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  }
});

test('the card is absent while signed out, and then counts photos as they go', async () => {
  render(<SyncStatusCard />);
  expect(screen.toJSON()).toBeNull();

  for (const [words, changes] of [
    ['Looking for changes', { lastSyncedAt: null }],
    ['1,364 changes to send', { unsentRows: 1364 }],
    ['0 of 5 done', { photosToUpload: 5 }],
    ['2 of 5 done', { photosToUpload: 3 }],
    ['You’re offline', { photosToUpload: 3, obstacle: 'offline' }],
    ['Saving photos to this phone', { photosToDownload: 2 }],
    ['All synced', {}],
  ]) {
    await report(changes);
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('the card names what failed and why, and Retry syncs', async () => {
  const engine = { syncNow: jest.fn(), stop: jest.fn() };
  useSyncStore.setState({ engine });
  render(<SyncStatusCard />);
  const failures = [1, 2, 3, 4].map((id) => ({
    kind: 'reviews',
    id,
    reviewId: id,
    name: `Dish ${id}`,
    reason: 'noteTooLong',
  }));
  await report({ failures });
  expect(screen.getByRole('button', { name: /Dish 1/ })).toHaveTextContent(/The note is too long/);
  expect(screen.getByText('And 1 more')).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

  expect(engine.syncNow).toHaveBeenCalled();
});

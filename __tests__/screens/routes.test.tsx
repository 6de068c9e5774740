// Renders the journal, list, map and settings routes on native components, in a build without server settings.
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { fillSample } from '@/__tests__/archive/sampleJournal';
// Importing the root layout opens the database.
import '@/app/_layout';
import { services } from '@/lib/boot/services';
import { useLaunchStore } from '@/stores/launchStore';
import { setPreferences } from '@/stores/preferencesStore';
import { dispatchLayout, pressControl } from './support/controls';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-notifications', () => jest.requireActual('./fakes/notifications'));
// expo-router/testing-library would otherwise replace Reanimated with a partial mock.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 38.711, longitude: -9.14 } }),
  watchPositionAsync: async () => ({ remove() {} }),
}));

// With an empty Jest cache, the first test transforms every route.
jest.setTimeout(180_000);

const LAUNCH_TIMEOUT_MS = 30_000;
const PHONE_SIZE = { width: 390, height: 844 };

let sample;

async function renderRoute(initialUrl) {
  renderRouter('./app', { initialUrl });
  await act(async () => undefined);
}

beforeAll(async () => {
  await waitFor(() => expect(useLaunchStore.getState().phase).toBe('ready'), { timeout: LAUNCH_TIMEOUT_MS });
  setPreferences({ welcomed: true });
  sample = await fillSample(services());
});

test.each([
  ['/', 'Pastéis 🥧'],
  ['/lists', 'Date night / 2'],
  ['/inbox', 'Everything stays on this phone'],
  ['/profile', 'Month by month'],
  ['/journal/meals', 'Pastéis 🥧'],
  ['/journal/places', 'らーめん 一番'],
  ['/journal/search', 'What was that place?'],
  ['/import', 'Bring your saved places'],
  ['/settings/about', 'What leaves your phone'],
  ['/settings/data', '4 photos'],
  ['/review/unknown', 'This meal isn’t here'],
  ['/unknown', 'There’s nothing here'],
])('%s shows "%s"', async (url, expectedText) => {
  await renderRoute(url);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a list shows the note of its entry', async () => {
  await renderRoute(`/list/${sample.list.id}`);
  expect(await screen.findByText('Ask for <b>two</b> & a bica')).toBeOnTheScreen();
});

test('Nearby shows the distance from the last known position', async () => {
  await renderRoute('/');
  await pressControl('Nearby', 'tab');
  expect(await screen.findByText('111 m')).toBeOnTheScreen();
});

test('pressing a map pin opens the place sheet', async () => {
  await renderRoute('/map');
  await screen.findByText('Any list');
  await dispatchLayout(PHONE_SIZE);
  await pressControl(/^Café/);
  expect(await screen.findByText('View place')).toBeOnTheScreen();
});

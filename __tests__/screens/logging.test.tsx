import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Location from 'expo-location';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { services } from '@/lib/boot/services';
import { readMeals } from '@/lib/reviews/meals';
import { pressControl } from './support/controls';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
// The router's test kit would put a partial mock in Reanimated's place.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => jest.requireActual('./fakes/notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-location', () => {
  let status = 'undetermined';
  return {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: async () => ({ status }),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ status: (status = 'granted') })),
    getLastKnownPositionAsync: async () => null,
    async watchPositionAsync(_options, report) {
      report({ coords: { latitude: 38.71, longitude: -9.14 } });
      return { remove: jest.fn() };
    },
  };
});

test('the whole app on a phone: a failed launch, location, Back, the calendar and a saved meal', async () => {
  const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  renderRouter('./app');
  await act(async () => undefined);
  await screen.findByText('Your journal couldn’t be opened');
  await pressControl('Try again');

  await pressControl('Allow location');
  await screen.findByText('Use your location?');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await pressControl('Continue');
  await screen.findByText('Location is on.');

  await pressControl('Continue without account');
  await pressControl('Log your first meal');
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'Little Olive Kitchen');
  await pressControl('Add a place by name');
  await screen.findByText('Use this place');
  await act(async () => expect(listenForBack.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('Use this place')).toBeNull();

  await pressControl('Add a place by name');
  await pressControl('Use this place');
  await pressControl('Next');
  await pressControl('Gem', 'radio');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Marked as a gem');

  await pressControl('Pick a date');
  const [calendar] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  expect(calendar.maximumDate.toDateString()).toBe(new Date().toDateString());
  await act(async () => calendar.onValueChange({}, new Date(2024, 1, 29, 23, 59)));
  if (Platform.OS === 'ios') await pressControl('Use this date');
  await screen.findByText('29 Feb 2024');

  await pressControl('Save');
  await screen.findByText('Log again');
  expect(await readMeals(services().db)).toMatchObject([
    { verdict: 'gem', visitedOn: '2024-02-29', place: { name: 'Little Olive Kitchen', lat: 38.71, lng: -9.14 } },
  ]);
}, 180_000);

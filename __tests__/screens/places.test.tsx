import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import PlaceRoute from '@/app/place/[id]';
import EditPlaceRoute from '@/app/place/edit';
import { openServices, services } from '@/lib/boot/services';
import { keepPlaces, ownPlace } from '@/lib/places/records';
import { pressControl } from './support/controls';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-notifications', () => ({}));

const routes = {
  _layout: () => (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }} />
    </GestureHandlerRootView>
  ),
  'place/[id]': PlaceRoute,
  'place/edit': EditPlaceRoute,
};

test('the Place page follows the hours and the closure entered in its editor', async () => {
  await openServices();
  const place = ownPlace(services().newId(), {
    name: 'Nonna Rosa',
    address: '4 Mill Lane',
    pin: { lat: 38.7, lng: -9.1 },
  });
  await services().db.write((tx) => keepPlaces(tx, [place]));
  renderRouter(routes, { initialUrl: `/place/${place.id}` });
  expect(await screen.findByText('4 Mill Lane')).toBeOnTheScreen();
  expect(screen.getByText('Hours unknown')).toBeOnTheScreen();

  await pressControl('Add hours');
  await pressControl('24 hours');
  await pressControl('Save');
  expect(await screen.findByText('Open now')).toBeOnTheScreen();
  expect(screen.getByText('Mon–Sun')).toBeOnTheScreen();

  await pressControl('Edit place');
  await pressControl(/^Permanently closed/, 'switch');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Add to list' });
  expect(await screen.findByText('Permanently closed')).toBeOnTheScreen();
  expect(screen.queryByText('Open now')).toBeNull();

  await act(async () => router.push('/place/nowhere'));
  expect(await screen.findByText('This place isn’t on your phone')).toBeOnTheScreen();
});

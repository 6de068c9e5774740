import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Image } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import sharp from 'sharp';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotosStep } from '@/components/photos/PhotosStep';
import { plate } from '@/dev/testPhotos';
import { addFromCamera, addFromLibrary, addInterrupted, finishArrivals } from '@/hooks/addingPhotos';
import { openServices, services } from '@/lib/boot/services';
import { picturePath } from '@/lib/photos/pictures';
import { startDraft } from '@/lib/reviews/drafts';
import { setDraft, useDraftStore } from '@/stores/draftStore';
import { topSheet, usePromptStore } from '@/stores/promptStore';
import { disk, emptyDisk, File, moveDocuments, Paths } from './fakes/fileSystem';
import { unreleased } from './fakes/imageManipulator';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakes/imageManipulator'));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const photos = () => useDraftStore.getState().draft.photos;
const drawn = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

/** A picker's answer. As on a phone, what it says of each file's size and type is not to be trusted. */
async function picked(images, exif = null) {
  const assets = [];
  for (const [fileName, image] of Object.entries(images)) {
    const file = new File(Paths.cache, fileName);
    file.write(await (image.toBuffer?.() ?? image));
    assets.push({ uri: file.uri, fileName, fileSize: file.size, width: 1, height: 1, mimeType: 'image/jpeg', exif });
  }
  return { canceled: false, assets };
}
const oneShot = (exif?) => picked({ 'shot.jpg': plate(1, 400, 300).jpeg() }, exif);

async function describe(bytes) {
  const { format, width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  return `${format} ${width}x${height}${exif ? ' with EXIF' : ''}`;
}

async function stored(size) {
  await finishArrivals();
  return Promise.all(
    photos().map(({ pictureId }) => services().files.read(picturePath(pictureId, size)).then(describe)),
  );
}

async function answer(title, value?) {
  await waitFor(() => expect(topSheet(usePromptStore.getState())?.content.title).toBe(title));
  const { content, close } = topSheet(usePromptStore.getState());
  close(value);
  return content;
}

beforeEach(async () => {
  jest.clearAllMocks();
  emptyDisk();
  usePromptStore.setState({ sheets: [], snacks: [] });
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await openServices();
  setDraft(startDraft(services()));
});

test('check 4: a photo taken in the app is saved to the camera roll', async () => {
  const shot = await oneShot();
  const original = disk.get(shot.assets[0].uri);
  ImagePicker.launchCameraAsync.mockResolvedValue(shot);
  MediaLibrary.requestPermissionsAsync.mockImplementation(() => finishArrivals().then(() => ({ granted: true })));
  MediaLibrary.Asset.create.mockImplementation((uri) => disk.get(uri));
  await addFromCamera();

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(MediaLibrary.Asset.create).toHaveReturnedWith(original);
  expect(await stored('full')).toEqual(['jpeg 400x300']);
});

test.each([
  ['is refused', async () => ({ granted: false })],
  ['fails', () => Promise.reject(new Error('No photo library'))],
])('a shot is kept when the camera roll %s', async (_, permission) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(await oneShot());
  MediaLibrary.requestPermissionsAsync.mockImplementation(permission);
  await addFromCamera();
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  expect(usePromptStore.getState().snacks[0].message).toMatch('not to your camera roll');
  expect(await stored('full')).toEqual(['jpeg 400x300']);
});

test('the camera is explained before the system asks, and a refusal offers settings', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const adding = addFromCamera();
  await waitFor(() => expect(usePromptStore.getState().sheets).toHaveLength(1));
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await answer('Take a photo of your meal', true);
  expect((await answer('The camera is switched off')).choices[0].label).toBe('Open settings');
  await adding;
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('HEIF bytes named .jpg, a turned 12 MP photo and a PNG become upright bare JPEGs, and nothing is left behind', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    await picked({
      // sharp has no HEVC encoder, so this is HEIC's container around AV1.
      'IMG_1.jpg': plate(1, 320, 240).heif({ compression: 'av1', effort: 0 }),
      'IMG_2.jpg': plate(2, 4032, 3024).withMetadata({ orientation: 6 }).jpeg(),
      'IMG_3.jpg': Buffer.from('not a picture'),
      'IMG_4.png': plate(3, 100, 100).png(),
    }),
  );
  await addFromLibrary();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true, selectionLimit: 30, quality: 1 }),
  );
  expect(await stored('full')).toEqual(['jpeg 320x240', 'jpeg 1536x2048', 'jpeg 100x100']);
  expect(await stored('small')).toEqual(['jpeg 320x240', 'jpeg 540x720', 'jpeg 100x100']);
  expect((await answer('A photo couldn’t be read')).body).toMatch('IMG_3.jpg');
  expect([unreleased.size, Paths.cache.list(), (await services().files.list('pictures')).length]).toEqual([0, [], 6]);
});

test('a photo’s date and position become hints', async () => {
  const exif = { DateTimeOriginal: '2024:05:03 19:22:11', GPSLatitude: 38.7, GPSLongitude: 9.1, GPSLongitudeRef: 'W' };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await oneShot(exif));
  await addFromLibrary().then(finishArrivals);
  expect(photos()).toMatchObject([{ takenOn: '2024-05-03', takenAt: { lat: 38.7, lng: -9.1 } }]);
});

test('a shot taken while Android had closed the app joins the meal', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(await oneShot());
  await addInterrupted();
  expect(await stored('full')).toEqual(['jpeg 400x300']);
});

test('a picker that answers during another meal adds nothing to it', async () => {
  ImagePicker.launchImageLibraryAsync.mockImplementation(() => {
    setDraft(startDraft(services()));
    return oneShot();
  });
  await addFromLibrary();
  expect([photos(), Paths.cache.list()]).toEqual([[], []]);
});

test('a picker that never answers leaves the step usable', async () => {
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {})).mockResolvedValueOnce(await oneShot());
  render(<PhotosStep />, { wrapper: GestureHandlerRootView });
  fireEvent(await screen.findByText('0 / 30'), 'layout', { nativeEvent: { layout: { width: 358, height: 100 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));
  await screen.findByRole('button', { name: 'Photo 1 is the cover' }, { timeout: 20_000 });
  await waitFor(() => expect(drawn()).toEqual([expect.stringMatching(/small\.jpg$/)]));
});

test('photos still show after the documents folder moves', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await oneShot());
  await addFromLibrary().then(finishArrivals);
  moveDocuments();
  render(<PhotoImage photo={photos()[0]} size="full" />);
  await waitFor(() => expect(drawn().filter((uri) => uri.includes('-moved/') && disk.has(uri))).toHaveLength(2));
});

test('the viewer holds only a photo and its neighbours at full size', async () => {
  const many = Array.from({ length: 9 }, (_, index) => ({ pictureId: `p${index + 1}`, remoteKey: null }));
  for (const { pictureId } of many) await services().files.write(picturePath(pictureId, 'full'), Uint8Array.of(1));
  render(<PhotoCarousel photos={many} startAt={4} />, { wrapper: GestureHandlerRootView });
  fireEvent.press(await screen.findByRole('button', { name: 'View full screen, 5 / 9' }));
  const held = () => [...new Set(drawn().map((uri) => uri.match(/p\d/)[0]))];
  await waitFor(() => expect(held()).toEqual(['p4', 'p5', 'p6']));
  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));
  await screen.findByText('6 / 9');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));
  expect(screen.queryByRole('button', { name: 'Next photo' })).toBeNull();
});

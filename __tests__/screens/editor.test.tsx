import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, PixelRatio, TurboModuleRegistry } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { TSpan } from 'react-native-svg';
import sharp from 'sharp';
import { InkPress } from '@/components/photos/editor/InkPress';
import { PhotoEditor } from '@/components/photos/editor/PhotoEditor';
import { meanDifference } from '@/dev/likeness';
import { imageOf, pixelsOf, plate } from '@/dev/testPhotos';
import { finishRenders, savePhotoEdits } from '@/hooks/savingEdits';
import { intake } from '@/lib/boot/intake';
import { openServices, services } from '@/lib/boot/services';
import { openDarkroom } from '@/lib/photos/editing/darkroom';
import { openPicture } from '@/lib/photos/editing/opening';
import { pixelDevice } from '@/lib/photos/editing/pixelDevice';
import { FILTERS, NO_EDITS } from '@/lib/photos/edits';
import { picturePath } from '@/lib/photos/pictures';
import { trailMask } from '@/lib/photos/pixels/brush';
import { erase } from '@/lib/photos/pixels/erase';
import { surveyOf } from '@/lib/photos/pixels/filters/survey';
import { filtered } from '@/lib/photos/pixels/jobs';
import { startDraft } from '@/lib/reviews/drafts';
import { dispatchDraft, setDraft, useDraftStore } from '@/stores/draftStore';
import { usePromptStore } from '@/stores/promptStore';
import { colourAt } from '../photos/paint';
import { disk, emptyDisk, File, Paths } from './fakes/fileSystem';
import { ImageManipulator, unreleased } from './fakes/imageManipulator';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakes/imageManipulator'));
jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }));
jest.mock('@/hooks/useLeaveGuard', () => ({ useLeaveGuard: () => jest.fn() }));

const draft = () => useDraftStore.getState().draft;
const photo = () => draft().photos[0];
const fileUri = () => services().files.uri(picturePath(photo().pictureId, 'full'));
const imageAt = (uri) => sharp(Buffer.from(disk.get(uri)));
const scratchFiles = () => [...disk.keys()].filter((uri) => uri.startsWith(Paths.cache.uri) && new File(uri).exists);

async function addPhoto(image) {
  const file = new File(Paths.document, 'picked.jpg');
  file.write(await image.jpeg().toBuffer());
  dispatchDraft({ type: 'addPhotos', photos: [{ id: 'photo', pictureId: 'original', remoteKey: null }] });
  await intake().receive([{ pictureId: 'original', uri: file.uri, name: file.name }]);
  await intake().work();
  return fileUri();
}

async function save(edits) {
  await savePhotoEdits('photo', await openPicture(services(), photo().pictureId), { ...NO_EDITS, ...edits });
  await finishRenders();
  return fileUri();
}

beforeEach(async () => {
  emptyDisk();
  usePromptStore.setState({ sheets: [] });
  await openServices();
  setDraft(startDraft(services()));
});

test.each(FILTERS)('erasing and the filter "%s" give the same pixels through PNG and worklets', async (filter) => {
  const uri = await addPhoto(plate(1, 160, 120));
  const original = await pixelsOf(imageAt(uri));
  const trail = { points: [{ x: 70, y: 50 }], width: 24 };

  const print = await openDarkroom(pixelDevice, uri).print({ filter, eraseMasks: [trail] });

  const expected = filtered(erase(original, trailMask(trail, original)), filter, surveyOf(original));
  expect(meanDifference(expected, original)).toBeGreaterThan(0);
  expect(meanDifference(await pixelsOf(imageAt(print.uri)), expected)).toBe(0);
});

test('the editor on a phone saves what it showed, and leaves nothing in the cache', async () => {
  const originalUri = await addPhoto(plate(2, 1000, 750));
  const view = render(<PhotoEditor draft={draft()} photo={photo()} />, { wrapper: GestureHandlerRootView });
  const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, { timeout: 20_000 }));
  await press('radio', 'Ambiance');
  fireEvent(screen.getByText('Working…'), 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
  await press('tab', 'Erase');
  const stroke = [
    { state: State.BEGAN, x: 180, y: 140 },
    { state: State.ACTIVE, x: 190, y: 150 },
    { x: 220, y: 160 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('stage'), stroke));
  await waitFor(() => expect(screen.queryAllByText('Working…').length).toBe(0), { timeout: 40_000 });
  const shown = await pixelsOf(imageAt(screen.getByRole('img').findAllByType(Image).at(-1).props.source.uri));

  await act(() => press('button', 'Done'));
  view.unmount();
  await finishRenders();

  const original = await pixelsOf(imageAt(originalUri));
  const middle = (image) => pixelsOf(imageOf(image).extract({ left: 450, top: 350, width: 100, height: 50 }));
  const saved = await pixelsOf(imageAt(await fileUri()));
  expect(meanDifference(await pixelsOf(imageOf(saved).resize(800)), shown)).toBeLessThan(1.5);
  expect(meanDifference(await middle(saved), await middle(filtered(original, 'ambiance')))).toBeGreaterThan(10);
  expect([unreleased.size, scratchFiles()]).toEqual([0, []]);
});

test('a 4032x3024 JPEG with orientation 6 crops inside its bounds', async () => {
  const uri = await addPhoto(plate(3, 4032, 3024).withMetadata({ orientation: 6 }));
  expect(await pixelDevice.measure(uri)).toEqual({ width: 1536, height: 2048 });

  const saved = await save({ crop: { x: 536, y: 848, width: 1000, height: 1200 }, turns: 1 });

  const corner = await pixelsOf(imageAt(uri).extract({ left: 536, top: 848, width: 1000, height: 1200 }));
  expect(meanDifference(await pixelsOf(imageAt(saved)), await pixelsOf(imageOf(corner).rotate(90)))).toBeLessThan(1.5);
});

test('text is taken from a view of one pixel a pixel, and laid where it was written', async () => {
  await addPhoto(plate(4, 1200, 900));
  render(<InkPress />);
  const text = '"Crisp" <b> 👩‍🍳 لذيذ';
  const toDataURL = jest.spyOn(TurboModuleRegistry.getEnforcing('RNSVGSvgViewModule'), 'toDataURL');
  toDataURL.mockImplementation((_view, _options, answer) => {
    const [width, height] = ['width', 'height'].map(
      (side) => screen.UNSAFE_getByType(Svg).props[side] * PixelRatio.get(),
    );
    const dot = `<svg width="${width}" height="${height}"><circle cx="50%" cy="50%" r="12" fill="blue"/></svg>`;
    // An iPhone with a wide-colour screen writes 16 bits a channel.
    sharp(Buffer.from(dot))
      .toColourspace('rgb16')
      .png()
      .toBuffer()
      .then((png) => answer(png.toString('base64')));
    return screen.UNSAFE_getAllByType(TSpan).map(({ props }) => props.children);
  });

  const saving = save({
    textLayers: [{ text, span: 9, size: 20, angle: 0, ink: 'red', onLabel: true, x: 880, y: 450 }],
  });
  await waitFor(() => expect(toDataURL).toHaveReturnedWith([text]), { timeout: 20_000 });

  const saved = await pixelsOf(imageAt(await act(() => saving)));
  expect(toDataURL.mock.calls[0][1]).toBeUndefined();
  expect([880, 910].map((x) => colourAt(saved, x, 450)[0] < 40)).toEqual([true, false]);
});

test('a save that is cut short keeps the photo and its edits, and is finished later', async () => {
  const originalUri = await addPhoto(plate(5, 400, 300));
  const failing = jest.spyOn(ImageManipulator, 'manipulate').mockImplementation(() => {
    throw new Error('Out of memory');
  });

  expect(await save({ filter: 'magic', turns: 1 })).toBeNull();

  expect(usePromptStore.getState().sheets[0].content.body).toMatch('The photo and your edits are safe');
  expect(await openPicture(services(), photo().pictureId)).toMatchObject({
    originalId: 'original',
    saved: { filter: 'magic' },
  });
  failing.mockRestore();
  await finishRenders();
  expect(await imageAt(await fileUri()).metadata()).toMatchObject({ width: 300, height: 400 });
  expect(await save(NO_EDITS)).toBe(originalUri);
});

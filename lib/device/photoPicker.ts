import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { CameraAccess, PickedPhoto } from './pickedPhoto';

// With these the picker copies each file as it is, and decodes none of them.
const UNTOUCHED = {
  mediaTypes: 'images',
  quality: 1,
  exif: true,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
} satisfies ImagePicker.ImagePickerOptions;

const photosIn = ({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] =>
  (assets ?? []).map(({ uri, fileName, fileSize, exif }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    size: fileSize ?? 0,
    exif: exif ?? {},
    release() {
      // For a file of unknown type, Android hands over the user's original as content://, and not a copy.
      if (!uri.startsWith('file:')) return;
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  }));

/** In the order picked. `most` is at least 1, and older pickers ignore it. The call may never answer. */
export const pickPhotos = async (most: number): Promise<PickedPhoto[]> =>
  photosIn(
    await ImagePicker.launchImageLibraryAsync({
      ...UNTOUCHED,
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    }),
  );

/** One photo, or none if the user backs out. */
export const takePhoto = async (): Promise<PickedPhoto[]> => photosIn(await ImagePicker.launchCameraAsync(UNTOUCHED));

/** What was picked or shot while Android had closed the app behind the picker. It is handed over only once. */
export async function interruptedPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photosIn(result) : [];
}

export async function cameraAccess(): Promise<CameraAccess> {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

export const askForCamera = async (): Promise<boolean> => (await ImagePicker.requestCameraPermissionsAsync()).granted;

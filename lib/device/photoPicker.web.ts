import { EXIF_REACH, readExifTags } from './exifTags';
import type { CameraAccess, PickedPhoto } from './pickedPhoto';

async function describe(file: File): Promise<PickedPhoto> {
  const uri = URL.createObjectURL(file);
  const head = await file
    .slice(0, EXIF_REACH)
    .arrayBuffer()
    .catch(() => new ArrayBuffer(0));
  const exif = readExifTags(new Uint8Array(head));
  return { uri, name: file.name, size: file.size, exif, release: () => URL.revokeObjectURL(uri) };
}

// In a browser expo-image-picker loads every file before it answers, and fails them all if one is not an image.
function chooseFiles(attributes: Record<string, string>): Promise<PickedPhoto[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Promise.all(Array.from(input.files ?? [], describe)));
      input.remove();
    };
    input.click();
  });
}

export const pickPhotos = (most: number): Promise<PickedPhoto[]> => chooseFiles(most > 1 ? { multiple: '' } : {});

export const takePhoto = (): Promise<PickedPhoto[]> => chooseFiles({ capture: 'environment' });

export const interruptedPhotos = async (): Promise<PickedPhoto[]> => [];

export const cameraAccess = async (): Promise<CameraAccess> => 'granted';

export const askForCamera = async (): Promise<boolean> => true;

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { ScratchImage } from './ports';

const folder = () => new Directory(Paths.cache, 'editor');

export function scratchImage(bytes: Uint8Array, format: 'png' | 'jpeg'): ScratchImage {
  const file = new File(folder(), `${randomUUID()}.${format}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}

/** Removes what a run that was killed left behind. */
export function forgetScratchImages(): void {
  if (folder().exists) folder().delete();
}

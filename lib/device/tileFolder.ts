import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import type { Instant } from '@/lib/base/types';

export interface SavedTile {
  name: string;
  size: number;
  savedAt: Instant;
}

export interface TileFolder {
  list(): SavedTile[];
  /** Whole or not at all. Returns the size in bytes. */
  download(url: string, name: string): Promise<number>;
  remove(name: string): void;
  uri(name: string): string;
}

// iOS takes a file without an extension for a bundled PNG. The format itself is read from the bytes.
const EXTENSION = '.png';
const headers = { 'User-Agent': `${Constants.expoConfig?.name}/${Constants.expoConfig?.version}` };

const folder = () => new Directory(Paths.cache, 'tiles');
const fileOf = (name: string) => new File(folder(), name + EXTENSION);

/** Null in the browser, which keeps tiles in its own cache. */
export const tileFolder: TileFolder | null = {
  list: () =>
    (folder().exists ? folder().list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name.replace(EXTENSION, ''), size: file.size, savedAt: file.lastModified ?? 0 })),
  async download(url, name) {
    const arriving = new File(Paths.cache, `${name}.part`);
    await File.downloadFileAsync(url, arriving, { headers, idempotent: true });
    folder().create({ idempotent: true });
    await arriving.move(fileOf(name), { overwrite: true });
    return fileOf(name).size;
  },
  remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
  uri: (name) => fileOf(name).uri,
};

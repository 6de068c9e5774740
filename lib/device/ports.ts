/** The app's own files. Paths are relative, because iOS moves the documents folder on update. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Whole or not at all. Makes missing folders. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** In bytes, and 0 if there is no such file. */
  size(path: string): Promise<number>;
  /** A file that is already gone is no error. */
  remove(paths: readonly string[]): Promise<void>;
  /** The full relative path of every file under a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** An address that an Image can draw, or null if there is no such file. */
  uri(path: string): Promise<string | null>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** An image that exists only to be drawn or re-encoded. */
export interface ScratchImage {
  uri: string;
  release(): void;
}

import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './ports';

const fileAt = (path: string) => new File(Paths.document, path);

// The count starts again at each launch, so what a killed write leaves behind is soon overwritten.
let writes = 0;

async function createWhole(path: string, fill: (unfinished: File) => unknown): Promise<void> {
  const unfinished = fileAt(`unfinished/${writes++}`);
  unfinished.create({ intermediates: true, overwrite: true });
  try {
    await fill(unfinished);
    const finished = fileAt(path);
    finished.parentDirectory.create({ intermediates: true, idempotent: true });
    await unfinished.move(finished, { overwrite: true });
  } catch (error) {
    if (unfinished.exists) unfinished.delete();
    throw error;
  }
}

function pathsUnder(folder: string): string[] {
  const directory = new Directory(Paths.document, folder);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    return entry instanceof Directory ? pathsUnder(path) : [path];
  });
}

export const files: FileStore = {
  read: (path) => fileAt(path).bytes(),
  write: (path, bytes) => createWhole(path, (unfinished) => unfinished.write(bytes)),
  exists: async (path) => fileAt(path).exists,
  size: async (path) => fileAt(path).size ?? 0,
  async remove(paths) {
    for (const file of paths.map(fileAt)) if (file.exists) file.delete();
  },
  list: async (folder) => pathsUnder(folder),
  async uri(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
};

/** Copies a picked file into the store, without its bytes passing through JavaScript. */
export const copyIntoFiles = (uri: string, path: string): Promise<void> =>
  createWhole(path, (unfinished) => new File(uri).copy(unfinished, { overwrite: true }));

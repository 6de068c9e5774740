import type { FileStore } from './ports';

const STORE = 'files';

let opening: Promise<IDBDatabase> | undefined;
const addresses = new Map<string, string>();

const open = () =>
  (opening ??= new Promise((resolve, reject) => {
    const request = indexedDB.open('dishmanac-files', 1);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  }));

async function look<T>(ask: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  const request = ask((await open()).transaction(STORE).objectStore(STORE));
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function change(paths: readonly string[], apply: (store: IDBObjectStore, path: string) => void): Promise<void> {
  const transaction = (await open()).transaction(STORE, 'readwrite');
  for (const path of paths) apply(transaction.objectStore(STORE), path);
  await new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
  for (const path of paths) {
    const address = addresses.get(path);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(path);
  }
}

const blobAt = (path: string) => look<Blob | undefined>((store) => store.get(path));
const put = (path: string, blob: Blob) => change([path], (store) => store.put(blob, path));

export const files: FileStore = {
  async read(path) {
    const blob = await blobAt(path);
    if (!blob) throw new Error(`No such file: ${path}`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  write: (path, bytes) => put(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  exists: async (path) => (await look((store) => store.count(path))) > 0,
  size: async (path) => (await blobAt(path))?.size ?? 0,
  remove: (paths) => change(paths, (store, path) => store.delete(path)),
  list: async (folder) =>
    (await look((store) => store.getAllKeys(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`)))).map(String),
  async uri(path) {
    const blob = addresses.has(path) ? undefined : await blobAt(path);
    if (blob && !addresses.has(path)) addresses.set(path, URL.createObjectURL(blob));
    return addresses.get(path) ?? null;
  },
};

export const copyIntoFiles = async (uri: string, path: string): Promise<void> =>
  put(path, await (await fetch(uri)).blob());

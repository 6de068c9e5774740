// expo-file-system over a map of addresses, refusing what the native modules refuse.

export const disk = new Map<string, Uint8Array | 'folder'>();

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  delete() {
    if (!disk.has(this.uri)) throw new Error(`Nothing to delete at ${this.uri}`);
    for (const uri of disk.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
  protected put(content, { intermediates = false, overwrite = false } = {}) {
    if (intermediates && !this.parentDirectory.exists) this.parentDirectory.create({ intermediates });
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    if (disk.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    disk.set(this.uri, content);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.get(this.uri) === 'folder';
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (!idempotent || !this.exists) this.put('folder', { intermediates });
  }
  list() {
    const entries = [...disk].map(([uri, content]) => (content === 'folder' ? new Directory(uri) : new File(uri)));
    return entries.filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return typeof disk.get(this.uri) === 'object';
  }
  get size() {
    return this.exists ? disk.get(this.uri).length : null;
  }
  async bytes() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.get(this.uri);
  }
  create(options) {
    this.put(new Uint8Array(), options);
  }
  write(bytes) {
    this.put(new Uint8Array(bytes), { overwrite: true });
  }
  open() {
    return { writeBytes: (bytes) => this.write(Buffer.concat([disk.get(this.uri), bytes])), close() {} };
  }
  async copy(to: File, options) {
    to.put(await this.bytes(), options);
  }
  async move(to: File, options) {
    await this.copy(to, options);
    this.delete();
    this.uri = to.uri;
  }
}

export const Paths = { document: new Directory('file:///app/Documents'), cache: new Directory('file:///app/Caches') };

export function emptyDisk() {
  disk.clear();
  for (const { uri } of Object.values(Paths)) disk.set(uri, 'folder');
}
emptyDisk();

/** What iOS does on an update. */
export function moveDocuments() {
  const from = Paths.document.uri;
  Paths.document = new Directory(`${from}-moved`);
  for (const [uri, content] of [...disk].filter(([uri]) => uri.startsWith(from))) {
    disk.delete(uri);
    disk.set(uri.replace(from, Paths.document.uri), content);
  }
}

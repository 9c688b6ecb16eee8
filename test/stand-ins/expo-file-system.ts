/** The phone's files, by path. */
export const disk = new Map<string, Buffer>();

export const Paths = { cache: { uri: 'cache' }, document: { uri: 'documents' } };
export const FileMode = { ReadOnly: 'r' };

const pathOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = pathOf(parts);
  }
  contents = () => [...disk.keys()].filter((path) => path.startsWith(`${this.uri}/`));
  get exists() {
    return this.contents().length > 0;
  }
  create() {}
  delete() {
    for (const path of this.contents()) disk.delete(path);
  }
}

export class File {
  uri: string;
  constructor(...parts) {
    this.uri = pathOf(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri).length;
  }
  create() {
    disk.set(this.uri, Buffer.alloc(0));
  }
  write(text, { append }) {
    disk.set(this.uri, Buffer.concat([append ? disk.get(this.uri) : [], Buffer.from(text)]));
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('The file does not exist');
  }
  rename(name) {
    const path = this.uri.replace(/[^/]+$/, name);
    if (disk.has(path)) throw new Error('The destination already exists');
    disk.set(path, disk.get(this.uri));
    this.delete();
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: (length) => disk.get(this.uri).subarray(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }
}

// A stand-in for expo-file-system on Node's file system, after its shipped Swift and Kotlin. URIs are plain paths.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
  }
  get name() {
    return basename(this.uri);
  }
  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isDirectory();
  }
  create({ intermediates, idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.uri, { recursive: !!intermediates });
  }
  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isFile();
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  create() {
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }
  write(content, { encoding, append } = {}) {
    return fs.promises.writeFile(this.uri, content, { encoding, flag: append ? 'a' : 'w' });
  }
  copy(to) {
    return fs.promises.copyFile(this.uri, to.uri, fs.constants.COPYFILE_EXCL);
  }
  async move(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('The destination exists.');
    await fs.promises.rename(this.uri, to.uri);
    this.uri = to.uri;
  }
  open() {
    const handle = {
      offset: 0,
      readBytes: async (length) =>
        new Uint8Array(await fs.promises.readFile(this.uri)).slice(handle.offset, (handle.offset += length)),
      close: () => {},
    };
    return handle;
  }
}

export const FileMode = { ReadOnly: 'r' };
export const sandbox = new Directory(fs.mkdtempSync(join(tmpdir(), 'frame-review-')));
export const Paths = { document: new Directory(sandbox, 'documents'), cache: new Directory(sandbox, 'cache') };
Object.values(Paths).forEach((folder) => folder.create());

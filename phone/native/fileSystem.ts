// expo-file-system's native classes on real files, after FileSystemPath.swift and its Kotlin twin.
import { Buffer } from 'node:buffer';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { codedError, device, expoModule, inSandbox, later, pathOf, toJs, uriOf } from './device';
import { userPicks } from './pickers';

class Entry {
  constructor(uri) {
    this.address = uri;
  }
  get path() {
    return pathOf(this.address);
  }
  get stats() {
    return fs.existsSync(this.path) ? fs.statSync(this.path) : undefined;
  }
  validatePath() {
    pathOf(this.address);
  }
  delete() {
    if (!this.stats) throw new Error('Unable to delete file or directory: path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
  targetFor(destination, { overwrite } = {}) {
    const path = destination instanceof Folder ? join(destination.path, basename(this.path)) : destination.path;
    if (overwrite) fs.rmSync(path, { recursive: true, force: true });
    if (fs.existsSync(path)) throw new Error('Destination already exists');
    return path;
  }
  copy(destination, options) {
    return later(() => fs.promises.copyFile(this.path, this.targetFor(destination, options)));
  }
  move(destination, options) {
    return later(() => this.moveSync(destination, options));
  }
  moveSync(destination, options) {
    const target = this.targetFor(destination, options);
    fs.renameSync(this.path, target);
    this.address = uriOf(target);
  }
}

class Folder extends Entry {
  get uri() {
    return `${uriOf(this.path)}/`;
  }
  get exists() {
    return !!this.stats?.isDirectory();
  }
  create({ intermediates, idempotent } = {}) {
    if (idempotent && this.exists) return;
    if (this.stats) throw new Error('Unable to create file or directory: it already exists');
    fs.mkdirSync(this.path, { recursive: !!intermediates });
  }
  listAsRecords() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
  }
}

class Handle {
  offset = 0;
  constructor(private descriptor: number | null) {}
  readBytes(length) {
    return later(() => this.readBytesSync(length));
  }
  readBytesSync(length) {
    if (this.descriptor === null) throw new Error('The file handle is closed');
    const bytes = Buffer.alloc(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return toJs(bytes.subarray(0, count));
  }
  close() {
    fs.closeSync(this.descriptor);
    this.descriptor = null;
  }
}

class File extends Entry {
  get uri() {
    return uriOf(this.path);
  }
  get exists() {
    return !!this.stats?.isFile();
  }
  get size() {
    return this.stats?.size ?? (device.os === 'ios' ? null : 0);
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, options) {
    return later(() => this.writeSync(content, options));
  }
  writeSync(content, { encoding, append } = {}) {
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : new Uint8Array(content);
    if (bytes.length > device.freeBytes) throw new Error('No space left on device');
    fs.writeFileSync(this.path, bytes, { flag: append ? 'a' : 'w' });
  }
  bytes() {
    return later(() => toJs(fs.readFileSync(this.path)));
  }
  base64() {
    return later(() => fs.readFileSync(this.path, 'base64'));
  }
  text() {
    return later(() => fs.readFileSync(this.path, 'utf8'));
  }
  open() {
    return new Handle(fs.openSync(this.path, 'r'));
  }
}

export const fileSystem = () => ({
  FileSystem: expoModule({
    FileSystemFile: File,
    FileSystemDirectory: Folder,
    documentDirectory: `${uriOf(inSandbox('Documents'))}/`,
    cacheDirectory: `${uriOf(inSandbox('Caches'))}/`,
    get availableDiskSpace() {
      return device.freeBytes;
    },
    async pickDirectoryAsync() {
      const [path] = await userPicks();
      if (!path) throw codedError('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
      return new Folder(uriOf(path));
    },
  }),
});

// expo-file-system over a real temporary directory.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { assertFreeSpace, getFreeByteCount, getSystemDirectoryPath } from './disk';
import { downloadFile, uploadFile } from './fileTransfers';

export { listStoredFiles, setDiskCapacity } from './disk';

const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' };

class Entry {
  constructor(base, ...names) {
    this.path = path.resolve(fileURLToPath(base.uri ?? base), ...names);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  resolveDestination(destination, { overwrite } = {}) {
    const isParent =
      destination instanceof Directory && (this instanceof File || destination.exists);
    const targetPath = isParent ? path.join(destination.path, this.name) : destination.path;
    if (fs.existsSync(targetPath) && !overwrite) throw new Error('Destination already exists');
    return targetPath;
  }

  moveSync(destination, options) {
    const targetPath = this.resolveDestination(destination, options);
    fs.renameSync(this.path, targetPath);
    this.path = targetPath;
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}

class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory ${this.uri} already exists`);
  }

  list() {
    return [...fs.readdirSync(this.path, { withFileTypes: true })].map((entry) =>
      entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
    );
  }
}

class FileHandle {
  offset = 0;

  constructor(descriptor) {
    this.descriptor = descriptor;
  }

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length) {
    const bytes = new Uint8Array(length);
    const readCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += readCount;
    return bytes.slice(0, readCount);
  }

  writeBytes(bytes) {
    assertFreeSpace(this.offset + bytes.length - this.size);
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class File extends Entry {
  static downloadFileAsync = downloadFile;

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get extension() {
    return path.extname(this.path);
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content, { append = false, encoding = 'utf8' } = {}) {
    const bytes = Buffer.from(content, encoding);
    assertFreeSpace(bytes.length - (append ? 0 : this.size));
    fs.writeFileSync(this.path, bytes, { flag: append ? 'a' : 'w' });
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async bytes() {
    return this.bytesSync();
  }

  async arrayBuffer() {
    return this.bytesSync().buffer;
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async text() {
    return this.textSync();
  }

  open(mode = FileMode.ReadWrite) {
    return new FileHandle(fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+'));
  }

  copySync(destination, options) {
    assertFreeSpace(this.size);
    fs.copyFileSync(this.path, this.resolveDestination(destination, options));
  }

  async copy(destination, options) {
    this.copySync(destination, options);
  }

  upload(url, options) {
    return uploadFile(url, this, options);
  }
}

const Paths = {
  get document() {
    return new Directory(pathToFileURL(getSystemDirectoryPath('document')).href);
  },
  get cache() {
    return new Directory(pathToFileURL(getSystemDirectoryPath('cache')).href);
  },
  get availableDiskSpace() {
    return getFreeByteCount();
  },
};

/** Puts a file where a picker or the recorder would, and returns its URI. */
export function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export const fileSystemModule = {
  File,
  Directory,
  Paths,
  FileMode,
};

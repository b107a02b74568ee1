import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { registerReset } from './reset';

const DEFAULT_CAPACITY_BYTES = 8_000_000_000;

const rootPath = path.join(os.tmpdir(), `naqous-phone-${crypto.randomUUID()}`);
let capacityBytes = DEFAULT_CAPACITY_BYTES;

registerReset(() => {
  fs.rmSync(rootPath, { recursive: true, force: true });
  capacityBytes = DEFAULT_CAPACITY_BYTES;
});

/** `name` is `document` or `cache`. */
export function getSystemDirectoryPath(name) {
  const directoryPath = path.join(rootPath, name);
  fs.mkdirSync(directoryPath, { recursive: true });
  return directoryPath;
}

/** Every file on the phone, such as `document/downloads/sermon-1.mp3`. */
export function listStoredFiles() {
  if (!fs.existsSync(rootPath)) return [];
  return [...fs.readdirSync(rootPath, { recursive: true })]
    .filter((name) => fs.statSync(path.join(rootPath, name)).isFile())
    .sort();
}

/** A write that would exceed `byteCount` in all throws, as on a full phone. */
export function setDiskCapacity(byteCount) {
  capacityBytes = byteCount;
}

export function getFreeByteCount() {
  const sizes = listStoredFiles().map((name) => fs.statSync(path.join(rootPath, name)).size);
  return Math.max(0, capacityBytes - sizes.reduce((sum, size) => sum + size, 0));
}

export function assertFreeSpace(byteCount) {
  if (byteCount > getFreeByteCount()) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

import { registerReset } from './reset';

const ANDROID_CAPACITY_BYTES = 6 * 1024 * 1024;

export const storedTexts = new Map();
let capacityBytes = ANDROID_CAPACITY_BYTES;

registerReset(() => {
  storedTexts.clear();
  capacityBytes = ANDROID_CAPACITY_BYTES;
});

export function getStoredByteCount() {
  return [...storedTexts.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
}

/** A write that would exceed `byteCount` in all is rejected, as on a full phone. */
export function setStorageCapacity(byteCount) {
  capacityBytes = byteCount;
}

export const asyncStorageModule = {
  getAllKeys: async () => [...storedTexts.keys()],
  getItem: async (key) => storedTexts.get(key) ?? null,
  multiGet: async (keys) => keys.map((key) => [key, storedTexts.get(key) ?? null]),
  async setItem(key, text) {
    const addedByteCount = Buffer.byteLength(text) - Buffer.byteLength(storedTexts.get(key) ?? '');
    if (getStoredByteCount() + addedByteCount > capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    storedTexts.set(key, text);
  },
  removeItem: async (key) => void storedTexts.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => storedTexts.delete(key)),
};

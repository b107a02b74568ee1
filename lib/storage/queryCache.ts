import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import type * as z from 'zod';

import { decodeValue, encodeValue } from './envelope';

// AsyncStorage on Android holds 6 MB in all and 2 MB an entry. Half is left for the user's data.
export const CACHE_BUDGET_BYTES = 3_000_000;
const MAX_ENTRY_BYTES = 1_100_000;

const KEY_PREFIX = 'query:';

interface Entry {
  /** `savedAt`, a line break and the encoded result, so that a launch parses no JSON. */
  text: string;
  byteCount: number;
  savedAt: number;
  usedAt: number;
}

function createEntry(text: string): Entry {
  const savedAt = Number.parseInt(text, 10) || 0;
  return { text, byteCount: new TextEncoder().encode(text).length, savedAt, usedAt: savedAt };
}

function getStorageKey(queryKey: QueryKey): string {
  return KEY_PREFIX + hashKey(queryKey);
}

/** Saved query results, one AsyncStorage entry each. The least recently used are evicted first. */
export class QueryCache {
  private readonly entries = new Map<string, Entry>();

  constructor(storedTexts: Map<string, string>) {
    for (const [key, text] of storedTexts) {
      if (key.startsWith(KEY_PREFIX)) this.entries.set(key, createEntry(text));
    }
  }

  readResult<Result>(queryKey: QueryKey, schema: z.ZodType<Result>): Result | undefined {
    const entry = this.entries.get(getStorageKey(queryKey));
    if (!entry) return undefined;
    entry.usedAt = Date.now();
    return decodeValue(entry.text.slice(entry.text.indexOf('\n')), schema);
  }

  getSavedAt(queryKey: QueryKey): number | undefined {
    return this.entries.get(getStorageKey(queryKey))?.savedAt;
  }

  /** Never rejects: a result that cannot be saved is still shown. */
  async saveResult(queryKey: QueryKey, result: unknown): Promise<void> {
    const key = getStorageKey(queryKey);
    const entry = createEntry(`${Date.now()}\n${encodeValue(result)}`);
    if (entry.byteCount > MAX_ENTRY_BYTES) return;

    this.entries.set(key, entry);
    try {
      await Promise.all([
        this.removeKeys(this.findKeysOverBudget()),
        AsyncStorage.setItem(key, entry.text),
      ]);
    } catch (error) {
      console.warn(`Failed to save ${key}`, error);
    }
  }

  /** Makes each saved result refetch when it is next shown. */
  markAllStale(): void {
    for (const entry of this.entries.values()) entry.savedAt = 0;
  }

  /** Removes the results whose query key starts with `scope`. */
  removeScope(scope: string): Promise<void> {
    const prefix = `${KEY_PREFIX}[${JSON.stringify(scope)}`;
    return this.removeKeys([...this.entries.keys()].filter((key) => key.startsWith(prefix)));
  }

  removeAll(): Promise<void> {
    return this.removeKeys([...this.entries.keys()]);
  }

  private findKeysOverBudget(): string[] {
    const oldestFirst = [...this.entries].sort(([, a], [, b]) => a.usedAt - b.usedAt);
    let totalBytes = oldestFirst.reduce((sum, [, entry]) => sum + entry.byteCount, 0);
    const keys: string[] = [];
    for (const [key, entry] of oldestFirst) {
      if (totalBytes <= CACHE_BUDGET_BYTES) break;
      keys.push(key);
      totalBytes -= entry.byteCount;
    }
    return keys;
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const key of keys) this.entries.delete(key);
    await AsyncStorage.multiRemove(keys);
  }
}

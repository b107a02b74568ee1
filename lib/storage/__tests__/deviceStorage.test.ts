import fc from 'fast-check';
import * as z from 'zod';

import {
  getStoredByteCount,
  setStorageCapacity,
  storedTexts,
} from '@/test/support/fakes/asyncStorage';
import { resetFakes } from '@/test/support/fakes/reset';

import { openDeviceStorage } from '../deviceStorage';
import { CACHE_BUDGET_BYTES } from '../queryCache';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@/test/support/fakes/asyncStorage').asyncStorageModule,
);

const NOTES_STORE = { name: 'notes', schema: z.array(z.string()), initialState: [] };
const MEGABYTE_TEXT = 'ب'.repeat(450_000);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(resetFakes);

test('a value in format version 1 is read', async () => {
  storedTexts.set('store:notes', '{"version":1,"value":["a"]}');

  expect((await openDeviceStorage()).getStore(NOTES_STORE).getState()).toEqual(['a']);
});

test('an unreadable value is kept aside when the store is next written', async () => {
  storedTexts.set('store:notes', '{"version":2,"value":{"a":1}}');

  await (await openDeviceStorage()).getStore(NOTES_STORE).updateState(() => ['b']);

  expect(storedTexts.get('unreadable:store:notes')).toBe('{"version":2,"value":{"a":1}}');
});

test("on full storage the cache gives way to the user's data", async () => {
  const storage = await openDeviceStorage();
  await storage.queryCache.saveResult(['sermons'], MEGABYTE_TEXT);
  setStorageCapacity(getStoredByteCount());

  await storage.getStore(NOTES_STORE).updateState(() => ['draft']);

  expect((await openDeviceStorage()).getStore(NOTES_STORE).getState()).toEqual(['draft']);
});

test('a write that still does not fit is rejected', async () => {
  const store = (await openDeviceStorage()).getStore(NOTES_STORE);
  setStorageCapacity(0);

  await expect(store.updateState(() => ['draft'])).rejects.toThrow('full');
});

test('the cache stays within its budget whatever is saved', async () => {
  const saves = fc.array(fc.tuple(fc.nat(9), fc.nat(700_000)), { minLength: 8, maxLength: 16 });

  await fc.assert(
    fc.asyncProperty(saves, async (entries) => {
      const { queryCache } = await openDeviceStorage();
      for (const [key, length] of entries) await queryCache.saveResult([key], 'ب'.repeat(length));
      expect(getStoredByteCount()).toBeLessThanOrEqual(CACHE_BUDGET_BYTES);
    }),
    { numRuns: 5 },
  );
});

test('the least recently used result is evicted first', async () => {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));
  const { queryCache } = await openDeviceStorage();
  for (const key of ['a', 'b', 'c']) await queryCache.saveResult([key], MEGABYTE_TEXT);
  queryCache.readResult(['a'], z.string());

  await queryCache.saveResult(['d'], MEGABYTE_TEXT);

  expect(['a', 'b', 'c', 'd'].filter((key) => queryCache.getSavedAt([key]))).toEqual([
    'a',
    'c',
    'd',
  ]);
});

test('removing a scope keeps results whose key only starts with the same letters', async () => {
  const { queryCache } = await openDeviceStorage();
  await queryCache.saveResult(['account', 'uid'], 'private');
  await queryCache.saveResult(['accounts'], 'public');

  await queryCache.removeScope('account');

  expect([...storedTexts.keys()]).toEqual(['query:["accounts"]']);
});

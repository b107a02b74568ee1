import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { decodeValue, encodeValue } from './envelope';
import { QueryCache } from './queryCache';

/** Describes one value that the user keeps on the phone, such as preferences or drafts. */
export interface StoreDefinition<State> {
  name: string;
  schema: z.ZodType<State>;
  initialState: State;
}

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Applies `update` at once. Resolves when the result is on disk and rejects if it is not. */
  updateState(update: (state: State) => State): Promise<void>;
}

/** Everything in AsyncStorage, read once at launch so that screens read it synchronously. */
export class DeviceStorage {
  readonly queryCache: QueryCache;
  private readonly stores = new Map<string, unknown>();

  constructor(private readonly storedTexts: Map<string, string>) {
    this.queryCache = new QueryCache(storedTexts);
  }

  getStore<State>(definition: StoreDefinition<State>): PersistedStore<State> {
    if (!this.stores.has(definition.name)) {
      this.stores.set(definition.name, this.openStore(definition));
    }
    return this.stores.get(definition.name) as PersistedStore<State>;
  }

  private openStore<State>({
    name,
    schema,
    initialState,
  }: StoreDefinition<State>): PersistedStore<State> {
    const key = `store:${name}`;
    const store = createStore<State>(() => this.readState(key, schema) ?? initialState);
    return {
      ...store,
      updateState: (update) => {
        store.setState(update(store.getState()), true);
        return this.writeState(key, store.getState);
      },
    };
  }

  private readState<State>(key: string, schema: z.ZodType<State>): State | undefined {
    const text = this.storedTexts.get(key);
    if (text === undefined) return undefined;

    const state = decodeValue(text, schema);
    if (state === undefined) {
      // The next write replaces the value, so a copy is kept for a later release to recover.
      console.warn(`Stored value of ${key} is unreadable`);
      AsyncStorage.setItem(`unreadable:${key}`, text).catch(console.warn);
    }
    return state;
  }

  private async writeState(key: string, getState: () => unknown): Promise<void> {
    try {
      await AsyncStorage.setItem(key, encodeValue(getState()));
    } catch {
      // The user's data outranks query results, which can be fetched again.
      await this.queryCache.removeAll();
      await AsyncStorage.setItem(key, encodeValue(getState()));
    }
  }
}

export async function openDeviceStorage(): Promise<DeviceStorage> {
  const storedTexts = new Map<string, string>();
  for (const [key, text] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    if (text !== null) storedTexts.set(key, text);
  }
  return new DeviceStorage(storedTexts);
}

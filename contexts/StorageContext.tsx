import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { showStorageFullToast } from '@/lib/feedback';
import {
  DeviceStorage,
  openDeviceStorage,
  type PersistedStore,
  type StoreDefinition,
} from '@/lib/storage/deviceStorage';
import { useRequiredContext } from './useRequiredContext';

const StorageContext = createContext<DeviceStorage | undefined>(undefined);

/** Renders nothing, behind the splash screen, until storage has been read. */
export function StorageProvider({ children }: PropsWithChildren) {
  const [storage, setStorage] = useState<DeviceStorage>();

  useEffect(() => {
    openDeviceStorage().then(setStorage, (error) => {
      console.warn('Failed to read AsyncStorage', error);
      setStorage(new DeviceStorage(new Map()));
    });
  }, []);

  return storage && <StorageContext value={storage}>{children}</StorageContext>;
}

export function useDeviceStorage(): DeviceStorage {
  return useRequiredContext(StorageContext, 'StorageProvider');
}

export function usePersistedStore<State>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  return useDeviceStorage().getStore(definition);
}

/** Renders again only when the selected value changes; `select` must not build a new object. */
export function useStoredValue<State, Value>(
  definition: StoreDefinition<State>,
  select: (state: State) => Value,
): Value {
  return useStore(usePersistedStore(definition), select);
}

/** Returns a function that updates the store and tells the user if the phone cannot save it. */
export function useStoreUpdater<State>(definition: StoreDefinition<State>) {
  const store = usePersistedStore(definition);
  return useCallback(
    (update: (state: State) => State) => void store.updateState(update).catch(showStorageFullToast),
    [store],
  );
}

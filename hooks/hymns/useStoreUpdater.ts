import { useCallback } from 'react';

import { usePersistedStore } from '@/contexts/StorageContext';
import { showToast } from '@/lib/feedback';
import { i18n } from '@/lib/i18n';
import type { StoreDefinition } from '@/lib/storage/deviceStorage';

/** Returns a function that updates the store and tells the user if the phone cannot save it. */
export function useStoreUpdater<State>(definition: StoreDefinition<State>) {
  const store = usePersistedStore(definition);
  return useCallback(
    (update: (state: State) => State) => {
      store.updateState(update).catch(() => showToast(i18n.t('common.storageFull')));
    },
    [store],
  );
}

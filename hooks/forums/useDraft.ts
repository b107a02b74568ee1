import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { usePersistedStore, useStoredValue } from '@/contexts/StorageContext';
import { DRAFTS_STORE, type Draft } from '@/lib/forums/drafts';

/** The unsent text for `destinationPath`. Each change is saved on the phone. */
export function useDraft(destinationPath: string) {
  const store = usePersistedStore(DRAFTS_STORE);
  const draft = useStoredValue(DRAFTS_STORE, (drafts) => drafts[destinationPath]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function updateDraft(getChanges: (currentDraft: Draft) => Partial<Draft>) {
    store
      .updateState(({ [destinationPath]: storedDraft, ...otherDrafts }) => {
        const currentDraft = storedDraft ?? { messageId: randomUUID(), title: '', text: '' };
        const nextDraft = { ...currentDraft, ...getChanges(currentDraft) };
        const isEmpty = nextDraft.title === '' && nextDraft.text === '';
        return isEmpty ? otherDrafts : { ...otherDrafts, [destinationPath]: nextDraft };
      })
      .then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
  }

  return { draft, updateDraft, isUnsaved: hasSaveFailed && draft !== undefined };
}

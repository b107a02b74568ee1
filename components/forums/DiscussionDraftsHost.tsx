import { useSignOutTask } from '@/contexts/SessionContext';
import { usePersistedStore } from '@/contexts/StorageContext';
import { DRAFTS_STORE } from '@/lib/forums/drafts';

/** Erases unsent posts and comments when the session ends. */
export function DiscussionDraftsHost() {
  const store = usePersistedStore(DRAFTS_STORE);
  useSignOutTask({
    hasUnsentData: () => Object.keys(store.getState()).length > 0,
    eraseData: () => store.updateState(() => ({})),
  });
  return null;
}

import { useStore } from 'zustand';

import { useOutbox } from '@/contexts/OutboxContext';
import { hasContent, type Draft, type DraftKey } from '@/lib/reports/drafts';
import type { Transfer } from '@/lib/reports/outbox';

/** Newest first. */
export function useDrafts(userId: string | undefined): Draft[] {
  const drafts = useStore(useOutbox().drafts.store);
  return drafts.filter((draft) => draft.userId === userId && hasContent(draft));
}

export function useDraft(key: DraftKey): Draft | undefined {
  const { drafts } = useOutbox();
  return useStore(drafts.store, () => drafts.findDraft(key));
}

/** `undefined` unless the outbox is sending this draft. */
export function useTransfer(draftId: string): Transfer | undefined {
  return useStore(useOutbox().activity, ({ transfer }) =>
    transfer?.draftId === draftId ? transfer : undefined,
  );
}

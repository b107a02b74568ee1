import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { showToast } from '@/lib/feedback';
import { i18n } from '@/lib/i18n';
import { DraftRepository } from '@/lib/reports/draftRepository';
import { DRAFTS_STORE, hasContent } from '@/lib/reports/drafts';
import { Outbox } from '@/lib/reports/outbox';
import { recoverPickedMedia } from '@/lib/reports/pickMedia';
import { getMediaErrorReason } from '@/lib/reports/prepareMedia';
import { invalidatePrivateReports } from '@/lib/reports/queryKeys';

import { useServices } from './ServicesContext';
import { useSession, useSignOutTask } from './SessionContext';
import { usePersistedStore } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

const OutboxContext = createContext<Outbox | undefined>(undefined);

export function OutboxProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const queryClient = useQueryClient();
  const store = usePersistedStore(DRAFTS_STORE);
  const { userId } = useSession();
  const [outbox] = useState(
    () =>
      new Outbox(new DraftRepository(store), services, (isSent) => {
        showToast(i18n.t(isSent ? 'reports.outbox.sent' : 'reports.outbox.notSent'));
        // After a failure too: the report may have arrived although its response did not.
        invalidatePrivateReports(queryClient);
      }),
  );

  useEffect(() => (userId ? outbox.startSending(userId) : undefined), [outbox, userId]);

  useEffect(() => {
    const interruptedDraft = outbox.drafts.listDrafts(userId).find((draft) => draft.isPickerOpen);
    if (!interruptedDraft) return;
    outbox.drafts
      .attachPickedMedia(interruptedDraft, recoverPickedMedia)
      .catch((error) => showToast(i18n.t(`reports.mediaErrors.${getMediaErrorReason(error)}`)));
  }, [outbox, userId]);

  useSignOutTask({
    syncData: () => outbox.sendPendingDrafts(),
    hasUnsentData: (signedInUserId) => outbox.drafts.listDrafts(signedInUserId).some(hasContent),
    eraseData: () => outbox.drafts.deleteAllDrafts(),
  });

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxProvider');
}

import { useIsFocused } from 'expo-router';
import { collection, query, where } from 'firebase/firestore';
import { useStore } from 'zustand';

import { useOutbox } from '@/contexts/OutboxContext';
import { reportSchema } from '@/domain/reports/schemas';
import { isAwaitingDelivery } from '@/lib/reports/drafts';
import { PRIVATE_REPORTS_KEY } from '@/lib/reports/queryKeys';
import { usePagedQuery } from '../usePagedQuery';
import { useDrafts } from './useDrafts';

/** The user's drafts on the phone and reports on the server, each newest first. */
export function useMyReports(userId: string | undefined, pageSize?: number) {
  const isFocused = useIsFocused();
  const localDrafts = useDrafts(userId);
  const sentReports = useStore(useOutbox().activity, (activity) => activity.sentReports);
  const reportsQuery = usePagedQuery({
    queryKey: [...PRIVATE_REPORTS_KEY, 'mine', userId, pageSize],
    buildQuery: (firestore) =>
      query(collection(firestore, 'reports'), where('userId', '==', userId)),
    itemSchema: reportSchema,
    order: { field: 'createdAt', direction: 'desc' },
    pageSize,
    // A saved copy would tie the phone to its owner's anonymous reports.
    isSaved: false,
    staleTime: 0,
    // A covered screen stays mounted. Enabling its query again fetches the current statuses.
    enabled: userId !== undefined && isFocused,
  });

  // A fetched report replaces the copy that its submission returned.
  const reportsById = new Map(
    [...sentReports, ...(reportsQuery.data ?? [])].map((report) => [report.id, report]),
  );
  const reports = [...reportsById.values()].sort(
    (a, b) => b.createdAt.getTime() - a.createdAt.getTime(),
  );
  // A draft whose response was lost stays in the outbox although its report has arrived.
  const drafts = localDrafts.filter(
    (draft) => !(isAwaitingDelivery(draft) && reportsById.has(draft.id)),
  );
  return { drafts, reports, reportsQuery };
}

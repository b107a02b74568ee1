import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { requestConfirmation } from '@/lib/feedback';
import { assertOnline } from '@/lib/network';
import { fetchOwnReport } from '@/lib/reports/reads';
import { useLocale } from '../useLocale';

/**
 * Returns the check that precedes each comment: it warns the author of an anonymous report. It
 * rejects when authorship cannot be read, so that the author never comments without the warning.
 */
export function useCommentConfirmation(reportId: string): () => Promise<boolean> {
  const { t } = useLocale();
  const { firestore } = useServices();
  const { profile } = useSession();

  return async function confirmComment() {
    if (!profile) return false;
    assertOnline();
    const report = await fetchOwnReport(firestore, reportId, profile.id);
    if (!report || report.isNameShown) return true;
    return requestConfirmation({
      title: t('reports.commentWarning.title'),
      message: t('reports.commentWarning.message', { name: profile.displayName }),
      confirmLabel: t('reports.commentWarning.confirm'),
      isDestructive: true,
    });
  };
}

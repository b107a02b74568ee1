import { Card, ProgressBar, Text } from '@/components/ui';
import { useTransfer } from '@/hooks/reports/useDrafts';
import { useLocale } from '@/hooks/useLocale';
import { useNetwork } from '@/hooks/useNetwork';
import type { Draft } from '@/lib/reports/drafts';
import { DraftActions } from './DraftActions';
import { ReportSummary } from './ReportSummary';
import { SendFailureText } from './SendFailureText';
import { DraftStatusLabel } from './StatusLabel';

export function DraftCard({ draft }: { draft: Draft }) {
  const { t, formatFileSize } = useLocale();
  const { isOnline } = useNetwork();
  const transfer = useTransfer(draft.id);
  const isUploading = draft.isQueued && transfer !== undefined;
  const size = draft.media && formatFileSize(draft.media.byteCount);

  return (
    <Card>
      <ReportSummary
        id={draft.id}
        title={draft.title.trim() || t('reports.mine.untitled')}
        mediaType={draft.media?.type}
        detail={
          isUploading
            ? t('downloads.progress', { percent: Math.floor(transfer.fraction * 100), size })
            : size
        }
      >
        <DraftStatusLabel draft={draft} />
      </ReportSummary>
      {isUploading && <ProgressBar fraction={transfer.fraction} />}
      {draft.isQueued && !isOnline && (
        <Text variant="secondary" color="textMuted">
          {t('reports.outbox.waitingForConnection')}
        </Text>
      )}
      {draft.failure && <SendFailureText failure={draft.failure} />}
      {!transfer?.isSubmitting && <DraftActions draft={draft} />}
    </Card>
  );
}

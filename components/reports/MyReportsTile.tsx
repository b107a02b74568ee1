import { router } from 'expo-router';

import { Tile } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { getReportState } from '@/domain/reports/schemas';
import { useMyReports } from '@/hooks/reports/useMyReports';
import { useLocale } from '@/hooks/useLocale';
import { isFirstAttempt } from '@/lib/queries';
import { DraftStatusLabel, StatusLabel } from './StatusLabel';

export function MyReportsTile() {
  const { t } = useLocale();
  const { status, userId } = useSession();
  const { drafts, reports, reportsQuery } = useMyReports(userId, 1);
  const [draft] = drafts;
  const [report] = reports;

  return (
    <Tile
      label={t('reports.mine.title')}
      title={draft ? draft.title.trim() || t('reports.mine.untitled') : report?.title}
      hint={t('reports.mine.tileHint')}
      isLoading={status === 'loading' || isFirstAttempt(reportsQuery)}
      onPress={() => router.push('/reports/mine')}
    >
      {draft && <DraftStatusLabel draft={draft} />}
      {!draft && report && <StatusLabel status={getReportState(report)} />}
    </Tile>
  );
}

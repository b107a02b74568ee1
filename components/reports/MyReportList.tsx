import { router } from 'expo-router';

import { PagedList } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { useMyReports } from '@/hooks/reports/useMyReports';
import { useLocale } from '@/hooks/useLocale';

import { DraftCard } from './DraftCard';
import { ReportCard } from './ReportCard';

export function MyReportList({ userId }: { userId: string }) {
  const { t } = useLocale();
  const { drafts, reports, reportsQuery } = useMyReports(userId);

  return (
    <PagedList
      variant="spaced"
      query={reportsQuery}
      items={reports}
      header={drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      renderItem={(report) => <ReportCard report={report} />}
      empty={
        drafts.length === 0 && (
          <EmptyState
            icon="megaphone-outline"
            title={t('reports.mine.empty.title')}
            message={t('reports.mine.empty.message')}
            action={{ label: t('reports.sendNews'), onPress: () => router.push('/reports/new') }}
          />
        )
      }
    />
  );
}

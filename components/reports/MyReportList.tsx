import { router } from 'expo-router';

import { PagedList, ScreenScrollView } from '@/components/navigation';
import { EmptyState, OfflineBanner } from '@/components/ui';
import { useMyReports } from '@/hooks/reports/useMyReports';
import { useLocale } from '@/hooks/useLocale';
import { useNetwork } from '@/hooks/useNetwork';

import { DraftCard } from './DraftCard';
import { ReportCard } from './ReportCard';

export function MyReportList({ userId }: { userId: string }) {
  const { t } = useLocale();
  const { isOnline } = useNetwork();
  const { drafts, reports, reportsQuery } = useMyReports(userId);
  const draftCards = drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />);

  // Sent reports are never saved on the phone, which this state explains.
  if (!isOnline && reports.length === 0) {
    return (
      <ScreenScrollView>
        <OfflineBanner />
        {draftCards}
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('reports.mine.offline.title')}
          message={t('reports.mine.offline.message')}
        />
      </ScreenScrollView>
    );
  }
  return (
    <PagedList
      variant="spaced"
      query={reportsQuery}
      items={reports}
      header={draftCards}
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

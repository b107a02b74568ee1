import { useLocalSearchParams } from 'expo-router';

import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OwnReport } from '@/components/reports/OwnReport';
import { PublishedReportScreen } from '@/components/reports/PublishedReportScreen';
import { ReportQueryContent } from '@/components/reports/ReportQueryContent';
import { OfflineBanner } from '@/components/ui';
import { useOwnReport, usePublishedReport } from '@/hooks/reports/useReport';
import { useLocale } from '@/hooks/useLocale';

export default function ReportScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const publishedQuery = usePublishedReport(id);
  const ownQuery = useOwnReport(id);

  if (publishedQuery.data) {
    return <PublishedReportScreen report={publishedQuery.data} ownReport={ownQuery.data} />;
  }
  return (
    <StackScreen title={t('reports.detail.title')}>
      <ScreenScrollView
        onRefresh={() => Promise.all([publishedQuery.refetch(), ownQuery.refetch()])}
      >
        <OfflineBanner query={publishedQuery} />
        {publishedQuery.data === undefined ? (
          <ReportQueryContent query={publishedQuery} />
        ) : (
          <ReportQueryContent query={ownQuery}>
            {(report) => <OwnReport report={report} />}
          </ReportQueryContent>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { ReportQueryContent } from '@/components/reports/ReportQueryContent';
import { ReviewActions } from '@/components/reports/review/ReviewActions';
import { ReviewedReport } from '@/components/reports/review/ReviewedReport';
import { OfflineBanner } from '@/components/ui';
import { getReportState } from '@/domain/reports/schemas';
import { useReportAsEditor } from '@/hooks/reports/useReport';
import { useLocale } from '@/hooks/useLocale';

export default function ReportReviewScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReportAsEditor(id);
  const isUndecided = query.data && getReportState(query.data) === 'submitted';

  return (
    <StackScreen
      title={t('reports.review.title')}
      footer={isUndecided && <ReviewActions reportId={id} />}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <ReportQueryContent query={query}>
          {(report) => <ReviewedReport report={report} />}
        </ReportQueryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}

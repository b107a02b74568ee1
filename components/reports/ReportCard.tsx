import { router } from 'expo-router';

import { Card, Text } from '@/components/ui';
import { getReportState, type Report } from '@/domain/reports/schemas';
import { useLocale } from '@/hooks/useLocale';

import { ReportSummary } from './ReportSummary';
import { StatusLabel } from './StatusLabel';

export function ReportCard({ report }: { report: Report }) {
  const { formatTimeAgo, joinDetails } = useLocale();
  const state = getReportState(report);
  return (
    <Card onPress={() => router.push(`/reports/${report.id}`)}>
      <ReportSummary
        id={report.id}
        title={report.title}
        mediaType={report.mediaType}
        detail={joinDetails(formatTimeAgo(report.createdAt))}
      >
        <StatusLabel status={state} />
      </ReportSummary>
      {state === 'rejected' && (
        <Text variant="secondary" color="textMuted" align="content">
          {report.rejectReason}
        </Text>
      )}
    </Card>
  );
}

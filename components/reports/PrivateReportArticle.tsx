import type { Report } from '@/domain/reports/schemas';

import { PrivateReportMedia } from './media/PrivateReportMedia';
import { ReportArticle } from './ReportArticle';

export function PrivateReportArticle({ report }: { report: Report }) {
  const hasMedia = !report.withdrawnAt && !report.unpublishedAt;
  return (
    <ReportArticle
      report={report}
      date={report.createdAt}
      media={hasMedia && <PrivateReportMedia report={report} />}
    />
  );
}

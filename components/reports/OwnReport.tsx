import type { Report } from '@/domain/reports/schemas';

import { AuthorControls } from './AuthorControls';
import { PrivateReportArticle } from './PrivateReportArticle';
import { ReportStateBanner } from './ReportStateBanner';

/** A report that is not public, as its author sees it. */
export function OwnReport({ report }: { report: Report }) {
  return (
    <>
      <ReportStateBanner report={report} />
      <PrivateReportArticle report={report} />
      <AuthorControls report={report} />
    </>
  );
}

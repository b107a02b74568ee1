import { Avatar } from '@/components/account/Avatar';
import { ListGroup, ListItem } from '@/components/ui';
import { getReportState, type Report } from '@/domain/reports/schemas';
import { useAuthorName } from '@/hooks/account/useAuthorName';
import { useLocale } from '@/hooks/useLocale';

import { PrivateReportArticle } from '../PrivateReportArticle';
import { ReportStateBanner } from '../ReportStateBanner';

export function ReviewedReport({ report }: { report: Report }) {
  const { t } = useLocale();
  const authorName = useAuthorName(report.userId);

  return (
    <>
      {getReportState(report) !== 'submitted' && <ReportStateBanner report={report} />}
      <PrivateReportArticle report={report} />
      <ListGroup>
        <ListItem
          leading={<Avatar id={report.userId} name={authorName} size={40} />}
          title={authorName}
          subtitle={t(
            report.isNameShown ? 'reports.review.nameShown' : 'reports.review.nameHidden',
          )}
        />
      </ListGroup>
    </>
  );
}

import { ListGroup, ListItem } from '@/components/ui';
import type { Report } from '@/domain/reports/schemas';
import { useLocale } from '@/hooks/useLocale';
import { RetractReportItem } from './RetractReportItem';

/** The controls that only the report's author sees. */
export function AuthorControls({ report }: { report: Report }) {
  const { t } = useLocale();
  if (report.withdrawnAt) return null;
  return (
    <ListGroup>
      <ListItem
        icon={report.isNameShown ? 'person-outline' : 'shield-checkmark-outline'}
        title={t('reports.detail.sentByYou')}
        subtitle={t(report.isNameShown ? 'reports.detail.nameShown' : 'reports.detail.nameHidden')}
      />
      <RetractReportItem reportId={report.id} action="withdraw" />
    </ListGroup>
  );
}

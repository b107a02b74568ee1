import { Banner } from '@/components/ui';
import { getReportState, type Report } from '@/domain/reports/schemas';
import { useLocale } from '@/hooks/useLocale';

import { STATUS_APPEARANCES } from './StatusLabel';

export function ReportStateBanner({ report }: { report: Report }) {
  const { t } = useLocale();
  const state = getReportState(report);
  return (
    <Banner
      tone={state === 'rejected' ? 'error' : 'notice'}
      icon={STATUS_APPEARANCES[state].icon}
      title={t(`reports.statuses.${state}`)}
      message={state === 'rejected' ? report.rejectReason : t(`reports.stateMessages.${state}`)}
    />
  );
}

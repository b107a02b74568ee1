import { Text } from '@/components/ui';
import { useReportQuota } from '@/hooks/reports/useReportQuota';
import { useLocale } from '@/hooks/useLocale';
import { useNetwork } from '@/hooks/useNetwork';

import { SendFailureText } from '../SendFailureText';

/** The line above Submit: how many reports are left, or that this one will wait for a connection. */
export function SubmissionHint({ userId }: { userId: string }) {
  const { t } = useLocale();
  const { isOnline } = useNetwork();
  const { data: quota } = useReportQuota(userId);

  if (quota?.nextAvailableAt) {
    const { nextAvailableAt } = quota;
    return <SendFailureText align="center" failure={{ reason: 'dailyLimit', nextAvailableAt }} />;
  }
  const hint = isOnline
    ? quota && t('reports.composer.remaining', { count: quota.remainingCount })
    : t('reports.composer.sentWhenOnline');
  if (!hint) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {hint}
    </Text>
  );
}

import { Text } from '@/components/ui';
import { DAILY_REPORT_LIMIT } from '@/domain/reports/quota';
import { useLocale } from '@/hooks/useLocale';
import type { SendFailure } from '@/lib/reports/drafts';

interface SendFailureTextProps {
  failure: SendFailure;
  align?: 'start' | 'center';
}

export function SendFailureText({ failure, align }: SendFailureTextProps) {
  const { t, formatDate } = useLocale();
  const { reason, nextAvailableAt } = failure;
  return (
    <Text variant="secondary" color="textMuted" align={align} role="alert">
      {t(`reports.failures.${reason}`, {
        limit: DAILY_REPORT_LIMIT,
        weekday: nextAvailableAt && formatDate(nextAvailableAt, 'weekday'),
        time: nextAvailableAt && formatDate(nextAvailableAt, 'time'),
      })}
    </Text>
  );
}

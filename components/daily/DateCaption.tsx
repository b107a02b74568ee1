import { Text } from '@/components/ui';
import { formatCopticDay, toCopticDate } from '@/domain/calendar/copticDate';
import { useLocale } from '@/hooks/useLocale';

/** A date in both calendars. */
export function DateCaption({ isoDate }: { isoDate: string }) {
  const { language, formatDate, joinDetails } = useLocale();
  return (
    <Text variant="secondary" color="textMuted">
      {joinDetails(formatCopticDay(toCopticDate(isoDate), language), formatDate(isoDate, 'full'))}
    </Text>
  );
}

import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PatternedGradient } from '@/components/brand';
import { ListItem, Text } from '@/components/ui';
import { radius } from '@/constants/layout';
import { formatCopticDay } from '@/domain/calendar/copticDate';
import { getEventKind } from '@/domain/calendar/events';
import { getLiturgicalDay } from '@/domain/calendar/liturgicalDay';
import type { UpcomingEvent } from '@/domain/calendar/upcomingEvents';
import { useLocale } from '@/hooks/useLocale';

import { getDayGradient } from './getDayGradient';

/** A feast or fast, after its day of the month in the colour of its season. It opens that day. */
export function EventRow({ eventId, isoDate }: UpcomingEvent) {
  const { t, language, formatDate, formatNumber, joinDetails } = useLocale();
  const day = getLiturgicalDay(isoDate);
  const kindAndCopticDay = joinDetails(
    t(`calendar.eventKinds.${getEventKind(eventId)}`),
    formatCopticDay(day.copticDate, language),
  );

  return (
    <ListItem
      leading={
        <PatternedGradient gradient={getDayGradient(day)} hasPattern={false} style={styles.badge}>
          <Text variant="section" align="center" maxFontSizeMultiplier={1} aria-hidden>
            {formatNumber(Number(isoDate.slice(-2)))}
          </Text>
        </PatternedGradient>
      }
      title={t(`calendar.events.${eventId}`)}
      subtitle={`${formatDate(isoDate, 'full')}\n${kindAndCopticDay}`}
      onPress={() => router.dismissTo({ pathname: '/', params: { date: isoDate } })}
    />
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', width: 52, height: 52, borderRadius: radius.md },
});

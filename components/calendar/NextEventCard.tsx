import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, CardLabel, Icon, Text } from '@/components/ui';
import { countDaysBetween } from '@/domain/calendar/isoDate';
import { findNextEvent } from '@/domain/calendar/upcomingEvents';
import { useToday } from '@/hooks/calendar/useToday';
import { useLocale } from '@/hooks/useLocale';

export function NextEventCard() {
  const { t, formatDate, joinDetails } = useLocale();
  const today = useToday();
  const { eventId, isoDate } = findNextEvent(today);

  return (
    <Card onPress={() => router.push('/daily/feasts')}>
      <CardLabel label={t('calendar.comingUp')} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`calendar.events.${eventId}`)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatDate(isoDate, 'weekdayAndDate'),
              t('calendar.inDays', { count: countDaysBetween(today, isoDate) }),
            )}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});

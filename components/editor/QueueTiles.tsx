import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useOpenMessageCount } from '@/hooks/contact/useContactMessages';
import { useFlaggedCount } from '@/hooks/moderation/useFlaggedMessages';
import { useReportQueueCount } from '@/hooks/reports/useReportQueue';
import { useLocale } from '@/hooks/useLocale';

/** The numbers of reports, flagged items and messages that wait for an editor. */
export function QueueTiles() {
  const { t, formatNumber } = useLocale();
  const queues = [
    { name: 'reports', count: useReportQueueCount().data },
    { name: 'flagged', count: useFlaggedCount().data },
    { name: 'messages', count: useOpenMessageCount().data },
  ] as const;

  return (
    <View style={styles.row}>
      {queues.map(({ name, count }) => (
        <Card key={name} onPress={() => router.push(`/editor/${name}`)} style={styles.tile}>
          <Text variant="display" color="accentForeground" numberOfLines={1} adjustsFontSizeToFit>
            {count === undefined ? '–' : formatNumber(count)}
          </Text>
          <Text variant="secondary">{t(`editor.home.${name}`)}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

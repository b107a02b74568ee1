import { openURL } from 'expo-linking';
import { useLocales } from 'expo-localization';
import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useAudioController } from '@/contexts/PlaybackContext';
import { findCallNumber, toTelUrl } from '@/domain/radio/callNumbers';
import type { Station } from '@/domain/radio/schemas';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/feedback';

/** In Arabic text, groups of digits would otherwise be ordered from right to left. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Renders nothing unless the station has a number for the device's region. */
export function CallToListenCard({ station }: { station: Station }) {
  const { t } = useLocale();
  const controller = useAudioController();
  const number = findCallNumber(station, useLocales()[0].regionCode);
  if (!number) return null;

  const displayedNumber = isolateLeftToRight(number);

  const openDialler = async () => {
    // The stream would otherwise resume after the call, on the data that the user is saving.
    controller.pause();
    try {
      await openURL(toTelUrl(number));
    } catch {
      showToast(t('radio.call.notStarted', { number: displayedNumber }));
    }
  };

  return (
    <Card onPress={openDialler} style={styles.card}>
      <IconBadge name="call-outline" />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{t('radio.call.title')}</Text>
          <Text variant="label" color="accentForeground">
            {displayedNumber}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {t('radio.call.message')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

import { StyleSheet, View } from 'react-native';

import { Card, CardLabel, IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { DailyEntry } from '@/domain/daily/schemas';
import { useLocale } from '@/hooks/useLocale';
import { shareContent } from '@/lib/share';
import { Contemplation } from './Contemplation';
import { CARD_OVERLAP } from './DailyFrame';

export function VerseCard({ entry }: { entry: DailyEntry }) {
  const { t } = useLocale();
  const { verseText, verseRef, contemplation } = entry;
  // Without the card, the heading that follows would overlap the gradient.
  if (!verseText && !contemplation) return <View style={styles.spacer} />;

  function shareVerse() {
    const message = `${verseText}\n${verseRef}`.trim();
    shareContent({ message });
  }

  return (
    <Card>
      <CardLabel label={t(verseText ? 'daily.verse' : 'daily.contemplation')} />
      {verseText !== '' && (
        <>
          <Text variant="verse" align="content" isResizable selectable>
            {verseText}
          </Text>
          <View style={styles.referenceRow}>
            <Text variant="label" color="accentForeground" style={styles.reference}>
              {verseRef}
            </Text>
            <IconButton
              icon="share-outline"
              color="textMuted"
              label={t('daily.shareVerse')}
              onPress={shareVerse}
            />
          </View>
        </>
      )}
      {contemplation !== '' && <Contemplation key={entry.id} text={contemplation} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  spacer: { height: CARD_OVERLAP },
  referenceRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginEnd: -spacing.md,
  },
  reference: { flex: 1 },
});

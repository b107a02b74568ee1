import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SeasonArtwork } from '@/components/hymns/SeasonArtwork';
import { Card, ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { SeasonSummary } from '@/domain/hymns/catalogue';
import { getLocalizedName } from '@/domain/localization';
import { useSeasonProgress } from '@/hooks/hymns/useHymnProgress';
import { useLocale } from '@/hooks/useLocale';

export function SeasonTile({ season }: { season: SeasonSummary }) {
  const { t, language } = useLocale();
  const progress = useSeasonProgress(season);

  return (
    <Card onPress={() => router.push(`/course/seasons/${season.id}`)} style={styles.tile}>
      <SeasonArtwork season={season} size={36} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{getLocalizedName(season, language)}</Text>
        <Text variant="caption" color="textMuted">
          {t('practice.memorisedCount', progress)}
        </Text>
      </View>
      <ProgressBar fraction={progress.memorisedCount / progress.totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: spacing.md },
  texts: { flexGrow: 1 },
});

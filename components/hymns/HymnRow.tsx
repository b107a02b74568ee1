import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { renderHighlightedText } from '@/components/search/renderHighlightedText';
import { Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { HymnEntry } from '@/domain/hymns/catalogue';
import type { Season } from '@/domain/hymns/schemas';
import { getLocalizedName, getLocalizedTitle } from '@/domain/localization';
import { useLocale } from '@/hooks/useLocale';

import { SeasonArtwork } from './SeasonArtwork';

interface HymnRowProps {
  entry: HymnEntry;
  /** Given in a list that mixes seasons. */
  season?: Season;
  queryTokens?: string[];
  /** A control in place of the chevron. */
  action?: ReactNode;
  onPress(): void;
}

/** A hymn's title above its first words in Coptic. */
export function HymnRow({ entry, season, queryTokens = [], action, onPress }: HymnRowProps) {
  const { language } = useLocale();
  const title = getLocalizedTitle(entry, language);
  const seasonName = season && getLocalizedName(season, language);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={title}
        accessibilityHint={seasonName}
        onPress={() => onPress()}
        style={styles.content}
      >
        {season && <SeasonArtwork season={season} size={48} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {renderHighlightedText(title, queryTokens)}
          </Text>
          {entry.incipit !== '' && (
            <Text variant="coptic" color="textMuted" numberOfLines={1} style={styles.incipit}>
              {renderHighlightedText(entry.incipit, queryTokens)}
            </Text>
          )}
          {season && (
            <Text variant="caption" color="textMuted">
              {seasonName}
            </Text>
          )}
        </View>
        {!action && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  incipit: { fontSize: 15, lineHeight: 26 },
});

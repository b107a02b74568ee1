import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadButton } from '@/components/downloads/DownloadButton';
import { ItemArtwork } from '@/components/playback/ItemArtwork';
import { renderHighlightedText } from '@/components/search/renderHighlightedText';
import { ListItem, Text } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { SermonEntry } from '@/domain/sermons/schemas';
import { useLengthLabel } from '@/hooks/playback/useLengthLabel';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { usePlaySermon } from '@/hooks/sermons/usePlaySermon';
import { useLocale } from '@/hooks/useLocale';
import { isSameItem } from '@/lib/playback/audioItem';
import { buildSermonItem } from '@/lib/sermons/buildSermonItem';

interface SermonRowProps {
  sermon: SermonEntry;
  /** Words that match are highlighted. */
  queryTokens?: string[];
  /** Shown in place of the artwork. */
  partNumber?: number;
}

export const SermonRow = memo(function SermonRow({
  sermon,
  queryTokens = [],
  partNumber,
}: SermonRowProps) {
  const { t, language, joinDetails } = useLocale();
  const { colors } = useTheme();
  const playSermon = usePlaySermon();
  const item = buildSermonItem(sermon);
  const lengthLabel = useLengthLabel(item, t('sermons.finished'));
  const isCurrent = usePlayback((state) => isSameItem(state.item, item));

  // Only the speaker's name is searched, so the rest of the subtitle is never highlighted.
  const speakerText = joinDetails(item.subtitle[language]);
  const subtitle = joinDetails(item.subtitle[language], lengthLabel);

  return (
    <View style={isCurrent && { backgroundColor: colors.accentSurface }}>
      <ListItem
        title={renderHighlightedText(item.title[language], queryTokens)}
        titleLineCount={3}
        subtitle={[
          renderHighlightedText(speakerText, queryTokens),
          subtitle.slice(speakerText.length),
        ]}
        leading={partNumber ? <PartNumber value={partNumber} /> : <ItemArtwork item={item} />}
        action={<DownloadButton item={item} />}
        aria-selected={isCurrent}
        onPress={() => playSermon(item)}
      />
    </View>
  );
});

function PartNumber({ value }: { value: number }) {
  const { formatNumber } = useLocale();
  const { colors } = useTheme();
  return (
    <View style={[styles.partNumber, { backgroundColor: colors.accentSurface }]}>
      <Text variant="label" color="accentForeground" align="center">
        {formatNumber(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  partNumber: { justifyContent: 'center', minWidth: 40, minHeight: 40, borderRadius: radius.full },
});

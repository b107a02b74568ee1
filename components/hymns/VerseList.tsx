import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/navigation';
import { ReadingSizeButton } from '@/components/settings/ReadingSizeButton';
import { Chip, ChipRow, EmptyState, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { Hymn, LoopSegment } from '@/domain/hymns/schemas';
import { listAvailableLayers, type VisibleVerse } from '@/domain/hymns/textLayers';
import { coversVerse } from '@/domain/practice/segments';
import { useVerses } from '@/hooks/hymns/useVerses';
import { useLocale } from '@/hooks/useLocale';

import { VerseCard } from './VerseCard';

interface VerseListProps {
  hymn: Hymn;
  header?: ReactNode;
  /** A verse that one of these covers can be pressed. */
  segments?: LoopSegment[];
  currentSegment?: LoopSegment;
  onPlaySegment?(segment: LoopSegment): void;
}

/** The texts of a hymn, verse by verse. It highlights and scrolls to `currentSegment`. */
export function VerseList({
  hymn,
  header,
  segments = [],
  currentSegment,
  onPlaySegment,
}: VerseListProps) {
  const { t } = useLocale();
  const listRef = useRef<FlashListRef<VisibleVerse>>(null);
  const { verses, visibleLayers, toggleLayer } = useVerses(hymn);

  const currentIndex = verses.findIndex((verse) => coversVerse(currentSegment, verse.verseNumber));
  const hasScrolled = useRef(false);
  useEffect(() => {
    // When playback starts, scrolling to the first verse would only hide the controls above it.
    if (currentIndex < 0 || (currentIndex === 0 && !hasScrolled.current)) return;
    hasScrolled.current = true;
    void listRef.current?.scrollToIndex({ index: currentIndex, animated: true });
  }, [currentIndex]);

  function renderVerse(verse: VisibleVerse) {
    const segment = segments.find((candidate) => coversVerse(candidate, verse.verseNumber));
    return (
      <VerseCard
        verse={verse}
        isCurrent={coversVerse(currentSegment, verse.verseNumber)}
        onPress={segment && (() => onPlaySegment?.(segment))}
      />
    );
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <ChipRow>
        {listAvailableLayers(hymn).map((layer) => (
          <Chip
            key={layer}
            label={t(`hymns.layers.${layer}`)}
            isSelected={visibleLayers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        ))}
      </ChipRow>
      <View style={styles.noticeRow}>
        <Text variant="caption" color="textMuted" style={styles.notice}>
          {visibleLayers.includes('pronunciation') && t('hymns.generatedPronunciation')}
        </Text>
        <ReadingSizeButton />
      </View>
    </View>
  );

  return (
    <ScreenList
      ref={listRef}
      variant="spaced"
      items={verses}
      renderItem={renderVerse}
      header={
        <>
          {header}
          {verses.length > 0 && toolbar}
        </>
      }
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t('hymns.noText.title')}
          message={t('hymns.noText.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { marginBottom: -spacing.md },
  noticeRow: { flexDirection: 'row', alignItems: 'center' },
  notice: { flex: 1 },
});

import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { VisibleVerse } from '@/domain/hymns/textLayers';
import { transliterateCoptic } from '@/domain/hymns/transliteration';
import { useLocale } from '@/hooks/useLocale';

const SCRIPTS = { ar: 'arabic', en: 'latin' } as const;

function Pronunciation({ textCoptic }: { textCoptic: string }) {
  const { language } = useLocale();
  const text = useMemo(
    () => transliterateCoptic(textCoptic, SCRIPTS[language]),
    [textCoptic, language],
  );
  return (
    <Text variant="bodyStrong" color="accentForeground" isResizable>
      {text}
    </Text>
  );
}

interface VerseCardProps {
  verse: VisibleVerse;
  isCurrent?: boolean;
  onPress?(): void;
}

export function VerseCard({ verse, isCurrent, onPress }: VerseCardProps) {
  const { layers } = verse;
  return (
    <Card isHighlighted={isCurrent} onPress={onPress} style={styles.card}>
      {layers.includes('coptic') && (
        <Text variant="coptic" align="content" isResizable>
          {verse.textCoptic}
        </Text>
      )}
      {layers.includes('pronunciation') && <Pronunciation textCoptic={verse.textCoptic} />}
      {layers.includes('en') && (
        <Text align="content" isResizable>
          {verse.textEn}
        </Text>
      )}
      {layers.includes('ar') && (
        <Text variant="reading" align="content" isResizable>
          {verse.textAr}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});

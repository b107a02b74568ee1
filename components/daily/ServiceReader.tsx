import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/navigation';
import { CardLabel, Chip, ChipRow, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { splitIntoLines } from '@/domain/daily/lines';
import { listLabels, splitVerseNumber, type Service } from '@/domain/daily/readings';
import type { Reading } from '@/domain/daily/schemas';
import { useLocale } from '@/hooks/useLocale';

import { ReaderScreen } from './ReaderScreen';

/** The heading of a reading, or one `line` of its text. */
interface Row {
  id: string;
  reading: Reading;
  line?: string;
}

function listRows(readings: Reading[]): Row[] {
  return readings
    .flatMap((reading) => [
      { reading },
      ...splitIntoLines(reading.text).map((line) => ({ reading, line })),
    ])
    .map((row, index) => ({ ...row, id: String(index) }));
}

function ReadingHeading({ reading }: { reading: Reading }) {
  const { t } = useLocale();
  return (
    <View style={styles.heading}>
      <CardLabel label={reading.label} />
      <Text variant="section" role="heading" isResizable>
        {reading.ref}
      </Text>
      {!reading.text && (
        <Text variant="secondary" color="textMuted">
          {t('daily.textUnavailable')}
        </Text>
      )}
    </View>
  );
}

function Verse({ line }: { line: string }) {
  const { verseNumber, text } = splitVerseNumber(line);
  return (
    <Text variant="reading" align="content" isResizable selectable>
      {verseNumber && <Text color="accentForeground">{`${verseNumber}  `}</Text>}
      {text}
    </Text>
  );
}

interface ServiceReaderProps {
  service: Service;
  header: ReactNode;
  footer: ReactNode;
}

/** The readings of one service, a verse to a row, under chips that scroll to each reading. */
export function ServiceReader({ service, header, footer }: ServiceReaderProps) {
  const { t } = useLocale();
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = listRows(service.readings);
  const labels = listLabels(service.readings);

  function scrollToReading(label: string) {
    const index = rows.findIndex(({ reading }) => reading.label === label);
    void listRef.current?.scrollToIndex({ index });
  }

  const chips = labels.length > 1 && (
    <ChipRow>
      {labels.map((label) => (
        <Chip key={label} label={label} onPress={() => scrollToReading(label)} />
      ))}
    </ChipRow>
  );
  return (
    <ReaderScreen title={service.name || t('daily.readingsOfDay')} accessory={chips}>
      <ScreenList
        ref={listRef}
        variant="spaced"
        items={rows}
        renderItem={({ reading, line }) =>
          line ? <Verse line={line} /> : <ReadingHeading reading={reading} />
        }
        header={header}
        footer={footer}
      />
    </ReaderScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.md },
});

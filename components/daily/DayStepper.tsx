import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateTimePickerSheet } from '@/components/calendar/DateTimePickerSheet';
import { Chip, IconButton, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { formatCopticDay, toCopticDate } from '@/domain/calendar/copticDate';
import { addDays } from '@/domain/calendar/isoDate';
import { shapeDigits } from '@/domain/digits';
import { useToday } from '@/hooks/calendar/useToday';
import { useLocale } from '@/hooks/useLocale';

/** The screen margins, the two buttons and the gaps beside the date. */
const RESERVED_WIDTH = 128;
/** The width to allow for a character of the display font, as a fraction of its size. */
const CHARACTER_WIDTH_RATIO = 0.66;
const NO_BREAK_SPACE = '\u00A0';

interface DayStepperProps {
  isoDate: string;
  onSelectDate(isoDate: string): void;
}

/** The day in both calendars, between buttons for the previous and the next day. */
export function DayStepper({ isoDate, onSelectDate }: DayStepperProps) {
  const { t, language, direction, formatDate } = useLocale();
  const { width: windowWidth } = useWindowDimensions();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const copticDate = toCopticDate(isoDate);
  const title = formatCopticDay(copticDate, language);
  const fontSize = Math.min(
    TEXT_VARIANTS.display[direction].fontSize,
    Math.floor((windowWidth - RESERVED_WIDTH) / (title.length * CHARACTER_WIDTH_RATIO)),
  );

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="outlined"
          label={t('daily.previousDay')}
          onPress={() => onSelectDate(addDays(isoDate, -1))}
        />
        <Touchable
          accessibilityHint={t('daily.chooseDay')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.date}
        >
          <Text variant="display" align="center" maxFontSizeMultiplier={1} style={{ fontSize }}>
            {title}
          </Text>
          <Text variant="secondary" color="accentForeground" align="center">
            {t('daily.yearAndDate', {
              copticYear: shapeDigits(String(copticDate.year), language),
              weekday: formatDate(isoDate, 'weekday'),
              date: formatDate(isoDate).replaceAll(' ', NO_BREAK_SPACE),
            })}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          variant="outlined"
          label={t('daily.nextDay')}
          onPress={() => onSelectDate(addDays(isoDate, 1))}
        />
      </View>
      {isoDate !== today && (
        <View style={styles.today}>
          <Chip
            isSelected
            icon="today-outline"
            label={t('daily.today')}
            onPress={() => onSelectDate(today)}
          />
        </View>
      )}
      <DateTimePickerSheet
        isOpen={isPickerOpen}
        title={t('daily.chooseDay')}
        mode="date"
        value={isoDate}
        onSelect={onSelectDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1 },
  today: { alignItems: 'center', marginTop: spacing.sm },
});

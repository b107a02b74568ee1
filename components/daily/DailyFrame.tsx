import { useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PatternedGradient } from '@/components/brand';
import { getDayGradient } from '@/components/calendar/getDayGradient';
import { ScreenFrame, ScreenScrollView } from '@/components/navigation';
import { GRADIENTS } from '@/constants/colors';
import { HEADER_HEIGHT, SCREEN_MARGIN, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { formatCopticDay } from '@/domain/calendar/copticDate';
import { getLiturgicalDay } from '@/domain/calendar/liturgicalDay';
import { useLocale } from '@/hooks/useLocale';

import { DailyHeader } from './DailyHeader';
import { DayStepper } from './DayStepper';
import { DayTags } from './DayTags';

/** How far the first card reaches into the gradient. */
export const CARD_OVERLAP = 26;

interface DailyFrameProps {
  isoDate: string;
  onSelectDate(isoDate: string): void;
  onRefresh(): Promise<unknown>;
}

/** The Daily tab around its cards: the header and the day, in the colour of the season. */
export function DailyFrame({
  isoDate,
  onSelectDate,
  onRefresh,
  children,
}: PropsWithChildren<DailyFrameProps>) {
  const { language } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const day = getLiturgicalDay(isoDate);
  const gradient = getDayGradient(day);
  const [topColor] = GRADIENTS[gradient];

  const scrollOffset = useSharedValue(0);
  const updateScrollOffset = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      scrollOffset.set(Math.max(0, nativeEvent.contentOffset.y)),
    [scrollOffset],
  );

  // A day can be chosen from the list of feasts, which opens from far down the page.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [isoDate]);

  const header = (
    <DailyHeader
      title={formatCopticDay(day.copticDate, language)}
      backgroundColor={topColor}
      scrollOffset={scrollOffset}
    />
  );
  return (
    <ScreenFrame hasTabBar statusBarStyle="light" header={header} onScroll={updateScrollOffset}>
      {/* Shows while iOS pulls the content down, and keeps the header legible. */}
      <View style={[styles.overscrollFill, { backgroundColor: topColor }]} />
      <ScreenScrollView
        ref={scrollViewRef}
        onRefresh={onRefresh}
        contentContainerStyle={[styles.content, { backgroundColor: colors.background }]}
      >
        <PatternedGradient
          gradient={gradient}
          style={[styles.gradient, { paddingTop: insets.top + HEADER_HEIGHT + spacing.sm }]}
        >
          <DayStepper isoDate={isoDate} onSelectDate={onSelectDate} />
          <DayTags day={day} />
        </PatternedGradient>
        {children}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  overscrollFill: { position: 'absolute', top: 0, start: 0, end: 0, height: '50%' },
  content: { flexGrow: 1, paddingTop: 0 },
  gradient: {
    gap: spacing.md,
    marginHorizontal: -SCREEN_MARGIN,
    marginBottom: -(CARD_OVERLAP + spacing.md),
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
});

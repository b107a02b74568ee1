import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CopticCross } from '@/components/brand';
import { HeaderActions } from '@/components/navigation';
import { Header } from '@/components/navigation/Header';
import { Text } from '@/components/ui';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

const BACKGROUND_FADE_DISTANCE = 12;
const TITLE_FADE_DISTANCE = 52;

interface DailyHeaderProps {
  /** Replaces the app's name as the content scrolls. */
  title: string;
  backgroundColor: string;
  scrollOffset: SharedValue<number>;
}

/** Floats over the top of the content, and becomes opaque before any text passes under it. */
export function DailyHeader({ title, backgroundColor, scrollOffset }: DailyHeaderProps) {
  const { t } = useLocale();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollOffset.get() / BACKGROUND_FADE_DISTANCE),
  }));
  const nameStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - scrollOffset.get() / TITLE_FADE_DISTANCE),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollOffset.get() / TITLE_FADE_DISTANCE),
  }));

  return (
    <View style={styles.overlay}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, backgroundStyle]} />
      <ThemeScope name="onGradient">
        <Header>
          <CopticCross size={32} />
          <View style={styles.titles}>
            <Animated.View style={nameStyle}>
              <Text
                variant="section"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {t('common.appName')}
              </Text>
            </Animated.View>
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.title, titleStyle]}>
              <Text
                variant="bodyStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            </Animated.View>
          </View>
          <HeaderActions />
        </Header>
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  titles: { flex: 1 },
  title: { justifyContent: 'center' },
});

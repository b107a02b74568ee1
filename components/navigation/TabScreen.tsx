import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

import { Header } from './Header';
import { HeaderActions } from './HeaderActions';
import { ScreenFrame } from './ScreenFrame';

const TITLE_FADE_DISTANCE = 52;
// "Community" is 194 points wide as a title and 145 as a headline; the rest of the bar takes 157.
const MAX_NARROW_WINDOW_WIDTH = 360;

interface TabScreenProps {
  title: string;
  /** Stays under the header, such as a segmented control. */
  accessory?: ReactNode;
}

/** The root screen of a tab. Its large title fades into a small one as the content scrolls. */
export function TabScreen({ title, accessory, children }: PropsWithChildren<TabScreenProps>) {
  const { width: windowWidth } = useWindowDimensions();
  const fadeProgress = useSharedValue(0);
  const largeTitleStyle = useAnimatedStyle(() => ({ opacity: 1 - fadeProgress.get() }));
  const smallTitleStyle = useAnimatedStyle(() => ({ opacity: fadeProgress.get() }));

  const updateFade = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      fadeProgress.set(Math.min(1, Math.max(0, nativeEvent.contentOffset.y / TITLE_FADE_DISTANCE))),
    [fadeProgress],
  );

  // On a narrow phone a centred title would run under the language toggle.
  const isNarrow = windowWidth <= MAX_NARROW_WINDOW_WIDTH;

  const header = (
    <Header accessory={accessory}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.smallTitle, smallTitleStyle]}
      >
        <Text
          variant="bodyStrong"
          align={isNarrow ? 'start' : 'center'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.largeTitle, largeTitleStyle]}>
        <Text
          variant={isNarrow ? 'headline' : 'title'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {title}
        </Text>
      </Animated.View>
      <HeaderActions />
    </Header>
  );

  return (
    <ScreenFrame hasTabBar header={header} onScroll={updateFade}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  largeTitle: { flex: 1 },
  smallTitle: { justifyContent: 'center', pointerEvents: 'none' },
});

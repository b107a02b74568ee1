import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, SCREEN_MARGIN, spacing, SPRING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

import { InputScrollView } from './InputScrollView';
import { Portal } from './Portal';
import { Text } from './Text';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;

interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content, such as the main button. */
  footer?: ReactNode;
}

export function Sheet({
  isOpen,
  ...props
}: PropsWithChildren<SheetPanelProps & { isOpen: boolean }>) {
  if (!isOpen) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({
  title,
  onClose,
  header,
  footer,
  children,
}: PropsWithChildren<SheetPanelProps>) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    Keyboard.dismiss();
    offsetY.set(withSpring(0, SPRING));
  }, [offsetY]);

  // The newest listener runs first, so subscribing again would put this sheet before one above it.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      // onClose may leave the sheet open, for example to ask for confirmation.
      offsetY.set(withSpring(0, SPRING));
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));

  return (
    <View onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.lg },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.titleArea}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <Text variant="section" role="heading">
                {title}
              </Text>
            </View>
          </GestureDetector>
          {header}
          <InputScrollView
            alwaysBounceVertical={false}
            showsVerticalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </InputScrollView>
          {footer}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    maxHeight: '85%',
    paddingHorizontal: SCREEN_MARGIN,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
  },
  titleArea: { gap: spacing.lg, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: radius.full },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md },
});

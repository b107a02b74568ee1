import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { spacing, TAB_BAR_HEIGHT } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

const TABS = [
  { routeName: 'index', labelKey: 'navigation.tabs.daily', icon: 'sunny' },
  { routeName: 'listen', labelKey: 'navigation.tabs.listen', icon: 'headset' },
  { routeName: 'watch', labelKey: 'navigation.tabs.watch', icon: 'tv' },
  { routeName: 'learn', labelKey: 'navigation.tabs.learn', icon: 'musical-notes' },
  { routeName: 'community', labelKey: 'navigation.tabs.community', icon: 'people' },
] as const;

/** Blur is a system material on iOS. On Android it redraws every frame, so the bar is solid. */
function useIsBlurEnabled(): boolean {
  const [isBlurEnabled, setIsBlurEnabled] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const applySetting = (isReduced: boolean) => setIsBlurEnabled(!isReduced);
    void AccessibilityInfo.isReduceTransparencyEnabled().then(applySetting);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceTransparencyChanged',
      applySetting,
    );
    return () => subscription.remove();
  }, []);

  return isBlurEnabled;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const { colors, colorScheme } = useTheme();
  const isBlurEnabled = useIsBlurEnabled();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          borderColor: colors.border,
        },
      ]}
    >
      {isBlurEnabled && (
        <BlurView tint={colorScheme} intensity={80} style={StyleSheet.absoluteFill} />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.surface, opacity: isBlurEnabled ? 0.8 : 1 },
        ]}
      />
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xs },
  label: { minWidth: 56, fontSize: 12 },
});

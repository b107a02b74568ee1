import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HEADER_HEIGHT, radius, SCREEN_MARGIN, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { feedbackStore } from '@/lib/feedback';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

function hideToast() {
  feedbackStore.setState({ toast: undefined });
}

/** Shows the message of `showToast` below the header, where the keyboard cannot cover it. */
export function Toast() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useStore(feedbackStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
      <View style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text variant="label" color="background" align="center">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.xl,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
});

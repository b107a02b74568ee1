import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { spacing, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenScroll {
  onScroll?(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** The space that content leaves for the home indicator, tab bar and mini player. */
  paddingBottom: number;
}

export const ScreenScrollContext = createContext<ScreenScroll>({ paddingBottom: spacing.lg });

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays at the bottom and above the keyboard, in place of the mini player. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  hasMiniPlayer?: boolean;
  statusBarStyle?: 'light' | 'dark';
  onScroll?: ScreenScroll['onScroll'];
}

/** Keeps a screen's content clear of the system bars, tab bar, mini player and keyboard. */
export function ScreenFrame({
  header,
  footer,
  hasTabBar = false,
  hasMiniPlayer = !footer,
  statusBarStyle,
  onScroll,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [miniPlayerHeight, setMiniPlayerHeight] = useState(0);

  const barHeight = insets.bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0);
  const coveredHeight = barHeight + (hasMiniPlayer ? miniPlayerHeight : 0);
  const paddingBottom = spacing.lg + (footer ? 0 : coveredHeight);
  const scroll = useMemo(() => ({ onScroll, paddingBottom }), [onScroll, paddingBottom]);

  return (
    <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      {isFocused && <StatusBar style={statusBarStyle ?? theme.statusBarStyle} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.fill}
      >
        {header}
        <View style={styles.fill}>
          <ScreenScrollContext value={scroll}>{children}</ScreenScrollContext>
        </View>
        {footer}
      </KeyboardAvoidingView>
      {hasMiniPlayer && (
        <View
          onLayout={(event) => setMiniPlayerHeight(event.nativeEvent.layout.height)}
          style={[styles.miniPlayer, { bottom: barHeight }]}
        >
          <MiniPlayer />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  miniPlayer: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
});

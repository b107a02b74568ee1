import { useContext, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SCREEN_MARGIN, spacing } from '@/constants/layout';

import { ScreenScrollContext } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a screen, with the screen margin and a gap between its children. */
export function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const { onScroll, paddingBottom } = useContext(ScreenScrollContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
});

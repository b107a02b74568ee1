import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { InputScrollView, type InputScrollViewProps } from '@/components/ui/InputScrollView';
import { SCREEN_MARGIN, spacing } from '@/constants/layout';

import { ScreenScrollContext } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps extends InputScrollViewProps {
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
    <InputScrollView
      onScroll={onScroll}
      scrollEventThrottle={16}
      refreshControl={refreshControl}
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
});

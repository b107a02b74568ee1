import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, SCREEN_MARGIN, spacing } from '@/constants/layout';

/** The bar below the status bar. `accessory` stays under it while the content scrolls. */
export function Header({ accessory, children }: PropsWithChildren<{ accessory?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>{children}</View>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: HEADER_HEIGHT },
  accessory: { gap: spacing.sm, paddingBottom: spacing.sm },
});

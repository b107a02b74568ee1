import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/layout';

/** Lays out tags in lines that wrap. */
export function TagRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

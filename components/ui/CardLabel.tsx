import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';

/** The label of a card or tile, after a gold bar. */
export function CardLabel({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { backgroundColor: colors.accent }]} />
      <Text variant="captionStrong" color="accentForeground" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The bar grows with the text: at the height of a letter it reads as the Arabic digit one.
  bar: { alignSelf: 'stretch', width: 3, marginVertical: 2, borderRadius: 2 },
  label: { flexShrink: 1 },
});

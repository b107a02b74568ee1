import { StyleSheet } from 'react-native';

import { CopticCross, PatternedGradient } from '@/components/brand';
import { Text } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';

/** Kept low, so that the form below it stays above the keyboard on a small phone. */
export function IntroCard({ message }: { message: string }) {
  return (
    <PatternedGradient gradient="annual" style={styles.card}>
      <CopticCross size={52} />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
    </PatternedGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.lg,
  },
  message: { flex: 1 },
});

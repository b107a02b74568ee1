import { StyleSheet } from 'react-native';

import { CopticCross, PatternedGradient } from '@/components/brand';
import { Text } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';

import { SignInButtons } from './SignInButtons';

export function SignInCard({ title, message }: { title: string; message: string }) {
  return (
    <PatternedGradient gradient="annual" style={styles.card}>
      <CopticCross size={64} />
      <Text variant="section" align="center" role="heading">
        {title}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {message}
      </Text>
      <SignInButtons />
    </PatternedGradient>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, borderRadius: radius.lg },
});

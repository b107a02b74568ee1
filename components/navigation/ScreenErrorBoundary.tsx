import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

/** Exported as `ErrorBoundary` by a route, so that its failure leaves the other tabs working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('navigation.crashed.title')}
        message={t('navigation.crashed.message')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});

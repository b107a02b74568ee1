import { StyleSheet } from 'react-native';

import { Icon, OfflineBanner, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { useNetwork } from '@/hooks/useNetwork';
import type { LiveState } from '@/lib/forums/liveSource';

/** Says that the list below it is no longer live. */
export function ListenerBanner({ query }: { query: LiveState<unknown> & { refetch(): unknown } }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isOnline } = useNetwork();

  if (!isOnline || !query.failureReason || query.data === undefined) return <OfflineBanner />;
  return (
    <Touchable
      aria-live="polite"
      onPress={() => query.refetch()}
      style={[styles.banner, { backgroundColor: colors.dangerSurface, borderColor: colors.border }]}
    >
      <Icon name="refresh" size={20} color="danger" />
      <Text variant="label" color="danger" style={styles.label}>
        {t('common.couldNotLoadRetry')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  label: { flex: 1 },
});

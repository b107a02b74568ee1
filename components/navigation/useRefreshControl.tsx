import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useNetwork } from '@/hooks/useNetwork';

/** The pull-to-refresh control of a scroll view, or `undefined` without `onRefresh`. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const { isOnline } = useNetwork();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // A refetch that starts offline settles only after reconnection.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

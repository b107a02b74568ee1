import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { ContinueListening } from '@/components/saved/ContinueListening';
import { EmptyState, OfflineBanner, QueryContent } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useStations } from '@/hooks/radio/useStations';
import { useLocale } from '@/hooks/useLocale';

import { StationCard, StationCardSkeleton } from './StationCard';

export function StationList() {
  const { t } = useLocale();
  const query = useStations();

  const skeleton = (
    <View style={styles.skeleton}>
      <StationCardSkeleton />
      <StationCardSkeleton />
      <StationCardSkeleton />
    </View>
  );
  const empty = (
    <EmptyState
      icon="radio-outline"
      title={t('radio.noStations.title')}
      message={t('radio.noStations.message')}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryContent query={query} skeleton={skeleton}>
        {(stations) =>
          stations.length === 0
            ? empty
            : stations.map((station) => <StationCard key={station.id} station={station} />)
        }
      </QueryContent>
      <ContinueListening />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});

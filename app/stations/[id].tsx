import { useLocalSearchParams } from 'expo-router';

import { MissingItemScreen, StackScreen } from '@/components/navigation';
import { StationDetail, StationDetailSkeleton } from '@/components/radio/StationDetail';
import { getLocalizedName } from '@/domain/localization';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { useStations } from '@/hooks/radio/useStations';
import { useLocale } from '@/hooks/useLocale';

export default function StationScreen() {
  const { t, language } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStations();
  const station = query.data?.find((candidate) => candidate.id === id);
  const isInLivePlayer = useItemStatus({ kind: 'station', id }) !== 'idle';

  if (!station) {
    return (
      <MissingItemScreen
        title={t('navigation.listen.radio')}
        query={query}
        skeleton={<StationDetailSkeleton />}
        notFound={{
          icon: 'radio-outline',
          title: t('radio.notFound.title'),
          message: t('radio.notFound.message'),
        }}
      />
    );
  }
  return (
    <StackScreen title={getLocalizedName(station, language)} hasMiniPlayer={!isInLivePlayer}>
      <StationDetail key={station.id} station={station} />
    </StackScreen>
  );
}

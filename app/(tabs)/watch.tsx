import { router, useLocalSearchParams } from 'expo-router';

import { TabScreen } from '@/components/navigation';
import { SegmentedControl } from '@/components/ui';
import { ChannelGrid } from '@/components/watch/ChannelGrid';
import { MovieGrid } from '@/components/watch/MovieGrid';
import { useLocale } from '@/hooks/useLocale';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

const SEGMENTS = ['tv', 'movies'] as const;

export default function WatchScreen() {
  const { t } = useLocale();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find((value) => value === params.segment) ?? 'tv';

  return (
    <TabScreen
      key={segment}
      title={t('navigation.tabs.watch')}
      accessory={
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`watch.segments.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      }
    >
      {segment === 'tv' ? <ChannelGrid /> : <MovieGrid />}
    </TabScreen>
  );
}

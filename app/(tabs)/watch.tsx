import { TabScreen } from '@/components/navigation';
import { SegmentedControl } from '@/components/ui';
import { ChannelGrid } from '@/components/watch/ChannelGrid';
import { MovieGrid } from '@/components/watch/MovieGrid';
import { useLocale } from '@/hooks/useLocale';
import { useRouteChoice } from '@/hooks/useRouteChoice';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

const SEGMENTS = ['tv', 'movies'] as const;

export default function WatchScreen() {
  const { t } = useLocale();
  const [segment, setSegment] = useRouteChoice('segment', SEGMENTS);

  return (
    <TabScreen
      key={segment}
      title={t('navigation.tabs.watch')}
      accessory={
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`watch.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'tv' ? <ChannelGrid /> : <MovieGrid />}
    </TabScreen>
  );
}

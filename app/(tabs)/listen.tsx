import { HymnEncyclopedia } from '@/components/hymns/HymnEncyclopedia';
import { TabScreen } from '@/components/navigation';
import { StationList } from '@/components/radio/StationList';
import { SavedLibrary } from '@/components/saved/SavedLibrary';
import { SermonBrowser } from '@/components/sermons/SermonBrowser';
import { SegmentedControl } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRouteChoice } from '@/hooks/useRouteChoice';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

const SEGMENTS = ['radio', 'sermons', 'hymns', 'saved'] as const;

export default function ListenScreen() {
  const { t } = useLocale();
  const [segment, setSegment] = useRouteChoice('segment', SEGMENTS);

  return (
    <TabScreen
      key={segment}
      title={t('navigation.tabs.listen')}
      accessory={
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`navigation.listen.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'radio' && <StationList />}
      {segment === 'sermons' && <SermonBrowser />}
      {segment === 'hymns' && <HymnEncyclopedia />}
      {segment === 'saved' && <SavedLibrary />}
    </TabScreen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';

import { HymnEncyclopedia } from '@/components/hymns/HymnEncyclopedia';
import { TabScreen } from '@/components/navigation';
import { StationList } from '@/components/radio/StationList';
import { SavedLibrary } from '@/components/saved/SavedLibrary';
import { SermonBrowser } from '@/components/sermons/SermonBrowser';
import { SegmentedControl } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

const SEGMENTS = ['radio', 'sermons', 'hymns', 'saved'] as const;

export default function ListenScreen() {
  const { t } = useLocale();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find((value) => value === params.segment) ?? 'radio';

  return (
    <TabScreen
      key={segment}
      title={t('navigation.tabs.listen')}
      accessory={
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`navigation.listen.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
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

import { useState } from 'react';

import { ScreenScrollView } from '@/components/navigation';
import { OfflineBanner, SegmentedControl, Skeleton, SkeletonRows } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useAutoplay } from '@/hooks/radio/useAutoplay';
import { useStations } from '@/hooks/radio/useStations';
import { useLocale } from '@/hooks/useLocale';
import type { ListedStation } from '@/lib/radio/stations';
import { CallToListenCard } from './CallToListenCard';
import { EpisodeList } from './EpisodeList';
import { LivePlayer } from './LivePlayer';
import { WeekSchedule } from './WeekSchedule';

const SEGMENTS = ['schedule', 'episodes'] as const;

export function StationDetail({ station }: { station: ListedStation }) {
  const { t } = useLocale();
  const query = useStations();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('schedule');
  useAutoplay(station);

  const header = (
    <>
      <LivePlayer station={station} />
      <CallToListenCard station={station} />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`radio.${value}.title`) }))}
        value={segment}
        onChange={(value) => setSegment(value)}
      />
    </>
  );

  if (segment === 'episodes') return <EpisodeList station={station} header={header} />;
  return (
    <ScreenScrollView onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      {header}
      <WeekSchedule station={station} />
    </ScreenScrollView>
  );
}

export function StationDetailSkeleton() {
  return (
    <>
      <Skeleton height={176} borderRadius={radius.lg} />
      <Skeleton height={44} borderRadius={radius.md} />
      <SkeletonRows rowCount={5} />
    </>
  );
}

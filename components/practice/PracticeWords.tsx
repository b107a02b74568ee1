import { useStore } from 'zustand';

import { VerseList } from '@/components/hymns/VerseList';
import { Banner } from '@/components/ui';
import type { Hymn } from '@/domain/hymns/schemas';
import { useCurrentSegment } from '@/hooks/hymns/useCurrentSegment';
import { useLocale } from '@/hooks/useLocale';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

function PlayableVerses({ hymn, player }: { hymn: Hymn; player: SegmentPlayer }) {
  const selectedSegment = useStore(player.store, (state) => state.segment);
  const segmentAtPosition = useCurrentSegment(player.recording);
  return (
    <VerseList
      hymn={hymn}
      segments={player.recording.segments}
      // A finished segment leaves the position on the start of the next one.
      currentSegment={selectedSegment?.firstVerse ? selectedSegment : segmentAtPosition}
      onPlaySegment={(segment) => player.playSegment(segment)}
    />
  );
}

export function PracticeWords({ hymn, player }: { hymn: Hymn; player?: SegmentPlayer }) {
  const { t } = useLocale();
  if (player) return <PlayableVerses hymn={hymn} player={player} />;
  return (
    <VerseList
      hymn={hymn}
      header={<Banner icon="volume-mute-outline" title={t('practice.noRecording')} />}
    />
  );
}

import { Timeline } from '@/components/playback/Timeline';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { isSameItem } from '@/lib/playback/audioItem';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

export function RecordingTimeline({ player }: { player: SegmentPlayer }) {
  const playback = usePlayback((state) =>
    isSameItem(state.item, player.item) ? state : undefined,
  );
  return (
    <Timeline
      positionSec={playback?.positionSec ?? 0}
      durationSec={playback?.durationSec ?? 0}
      onSeek={(positionSec) => player.seekTo(positionSec)}
    />
  );
}

import { router } from 'expo-router';

import { Button, ListGroup, OfflineBanner } from '@/components/ui';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useCurrentSegment } from '@/hooks/hymns/useCurrentSegment';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { useChosenRecording } from '@/hooks/practice/useChosenRecording';
import { useLocale } from '@/hooks/useLocale';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';
import { buildRecordingItem } from '@/lib/hymns/mediaItems';

import { HymnHeading } from './HymnHeading';
import { KeepAwake } from './KeepAwake';
import { RecordingRow } from './RecordingRow';
import { VerseList } from './VerseList';

/** A hymn's recordings above its texts, which follow the recording that is playing. */
export function HymnReader({ detail }: { detail: HymnDetail }) {
  const { hymn, recordings } = detail;
  const { t } = useLocale();
  const controller = useAudioController();
  const { chosenRecording } = useChosenRecording(detail);
  const loadedRecording = usePlayback(({ item }) =>
    recordings.find(({ id }) => item?.kind === 'recording' && item.id === id),
  );
  const followedRecording = loadedRecording ?? chosenRecording;
  const currentSegment = useCurrentSegment(followedRecording);

  function playFrom(startSec: number) {
    if (!followedRecording) return;
    void controller.playItem(buildRecordingItem(hymn, followedRecording), { startSec });
  }

  const header = (
    <>
      <OfflineBanner />
      <HymnHeading hymn={hymn}>
        {hymn.inCourse && (
          <Button
            isCompact
            icon="school-outline"
            label={t('hymns.learnHymn')}
            onPress={() => router.push(`/course/hymns/${hymn.id}`)}
          />
        )}
      </HymnHeading>
      {recordings.length > 0 && (
        <ListGroup>
          {recordings.map((recording) => (
            <RecordingRow key={recording.id} hymn={hymn} recording={recording} />
          ))}
        </ListGroup>
      )}
    </>
  );

  return (
    <>
      <KeepAwake />
      <VerseList
        hymn={hymn}
        header={header}
        segments={followedRecording?.segments}
        currentSegment={currentSegment}
        onPlaySegment={(segment) => playFrom(segment.startSec)}
      />
    </>
  );
}

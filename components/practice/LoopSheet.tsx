import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import {
  Button,
  FormError,
  IconButton,
  ListGroup,
  ListItem,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { LEFT_TO_RIGHT, spacing } from '@/constants/layout';
import { useAudioController } from '@/contexts/PlaybackContext';
import type { LoopSegment } from '@/domain/hymns/schemas';
import { getSegmentKey, MIN_SEGMENT_DURATION_SEC } from '@/domain/practice/segments';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { usePracticeRecording } from '@/hooks/practice/usePracticeRecording';
import { useSegments } from '@/hooks/practice/useSegments';
import { useLocale } from '@/hooks/useLocale';
import { playCommitHaptic, requestConfirmation } from '@/lib/feedback';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

import { BoundaryField } from './BoundaryField';
import { RecordingTimeline } from './RecordingTimeline';
import { SkipTransport } from './Transport';

function OwnSegmentRow({ player, segment }: { player: SegmentPlayer; segment: LoopSegment }) {
  const { t } = useLocale();
  const { ownSegments, saveOwnSegments, getSegmentName, formatSegmentRange } = useSegments(
    player.recording,
  );
  const { practiceRecording, replaceRecording } = usePracticeRecording(player, segment);
  const label = t('practice.removeItem', { name: getSegmentName(segment) });

  async function removeSegment() {
    if (practiceRecording) {
      const isConfirmed = await requestConfirmation({
        title: label,
        message: t('practice.loop.removesRecording'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      replaceRecording(undefined);
    }
    saveOwnSegments(ownSegments.filter((other) => other !== segment));
  }

  return (
    <ListItem
      title={getSegmentName(segment)}
      subtitle={formatSegmentRange(segment)}
      action={
        <IconButton icon="trash-outline" color="textMuted" label={label} onPress={removeSegment} />
      }
    />
  );
}

/** Marks a new segment while the whole recording plays. */
export function LoopSheet({ player, onClose }: { player: SegmentPlayer; onClose(): void }) {
  const { t } = useLocale();
  const controller = useAudioController();
  const status = useItemStatus(player.item);
  const { ownSegments, saveOwnSegments } = useSegments(player.recording);
  const [startSec, setStartSec] = useState<number>();
  const [endSec, setEndSec] = useState<number>();
  const segment = startSec !== undefined && endSec !== undefined ? { startSec, endSec } : undefined;
  const isTooShort = segment && segment.endSec < segment.startSec + MIN_SEGMENT_DURATION_SEC;

  function saveSegment() {
    if (!segment) return;
    playCommitHaptic();
    saveOwnSegments([...ownSegments, segment]);
    player.playSegment(segment);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('practice.loop.title')}
      onClose={onClose}
      footer={
        <>
          <FormError message={isTooShort && t('practice.loop.tooShort')} />
          <Button
            label={t('practice.loop.save')}
            disabled={!segment || isTooShort}
            onPress={saveSegment}
          />
        </>
      }
    >
      <Text variant="secondary" color="textMuted">
        {t('practice.loop.instructions')}
      </Text>
      <StreamStatusNotice status={status} onRetry={() => controller.resume()} />
      <RecordingTimeline player={player} />
      <SkipTransport player={player} />
      <View style={[styles.boundaries, LEFT_TO_RIGHT]}>
        <BoundaryField
          boundary="start"
          player={player}
          valueSec={startSec}
          onChange={setStartSec}
        />
        <BoundaryField boundary="end" player={player} valueSec={endSec} onChange={setEndSec} />
      </View>
      {ownSegments.length > 0 && (
        <Section title={t('practice.loop.ownParts')}>
          <ListGroup>
            {ownSegments.map((ownSegment) => (
              <OwnSegmentRow key={getSegmentKey(ownSegment)} player={player} segment={ownSegment} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The start and the end have the order of the timeline, which is never mirrored.
  boundaries: { flexDirection: 'row', gap: spacing.sm },
});

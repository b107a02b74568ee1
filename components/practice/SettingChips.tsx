import { useState } from 'react';

import { SpeedSheet } from '@/components/playback/SpeedSheet';
import { Chip, OptionSheet } from '@/components/ui';
import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import { REPEAT_COUNTS } from '@/domain/practice/loop';
import { useRate } from '@/hooks/playback/usePlayback';
import { useChosenRecording } from '@/hooks/practice/useChosenRecording';
import { useLocale } from '@/hooks/useLocale';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';
import { getCantorName } from '@/lib/hymns/mediaItems';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';

export function CantorChip({ detail }: { detail: HymnDetail }) {
  const { t, language } = useLocale();
  const { chosenRecording, chooseRecording } = useChosenRecording(detail);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={t('practice.cantor')}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('practice.cantor')}
        options={detail.recordings.map((recording) => ({
          value: recording.id,
          label: getCantorName(recording, language),
          description: recording.segments.length > 0 ? t('practice.hasParts') : undefined,
        }))}
        value={chosenRecording?.id}
        onSelect={chooseRecording}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function SpeedChip() {
  const { t, joinDetails } = useLocale();
  const label = t('playback.rate', { rate: useRate('recording') });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={joinDetails(t('playback.speed'), label)}
        onPress={() => setIsOpen(true)}
      />
      <SpeedSheet kind="recording" isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function RepeatChip() {
  const { t, formatNumber, joinDetails } = useLocale();
  const repeatCount = useStoredValue(PRACTICE_STORE, (data) => data.repeatCount);
  const updatePractice = useStoreUpdater(PRACTICE_STORE);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon="repeat"
        label={repeatCount === 'endless' ? '∞' : formatNumber(repeatCount)}
        accessibilityLabel={joinDetails(
          t('practice.repeat'),
          t(`practice.repeatCounts.${repeatCount}`),
        )}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('practice.repeat')}
        options={REPEAT_COUNTS.map((value) => ({
          value,
          label: t(`practice.repeatCounts.${value}`),
        }))}
        value={repeatCount}
        onSelect={(value) => updatePractice((data) => ({ ...data, repeatCount: value }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

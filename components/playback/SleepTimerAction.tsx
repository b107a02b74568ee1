import { useState } from 'react';

import { OptionSheet } from '@/components/ui';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useSleepTimer } from '@/hooks/playback/useSleepTimer';
import { useLocale } from '@/hooks/useLocale';
import { isLiveItem, type AudioItem } from '@/lib/playback/audioItem';
import { createMinutesTimer, SLEEP_TIMER_MINUTES } from '@/lib/playback/sleepTimer';

import { PlayerAction } from './PlayerAction';

type TimerChoice = 'off' | 'endOfItem' | number;

function createTimer(choice: TimerChoice) {
  if (choice === 'off') return undefined;
  return choice === 'endOfItem' ? { type: choice } : createMinutesTimer(choice, Date.now());
}

export function SleepTimerAction({ item }: { item: AudioItem }) {
  const { t, formatDuration, formatPosition } = useLocale();
  const controller = useAudioController();
  const timer = useSleepTimer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const options: { value: TimerChoice; label: string }[] = [
    { value: 'off', label: t('playback.sleepTimer.off') },
    ...SLEEP_TIMER_MINUTES.map((value) => ({ value, label: formatDuration(value * 60) })),
  ];
  if (!isLiveItem(item)) {
    options.push({ value: 'endOfItem', label: t('playback.sleepTimer.endOfItem') });
  }

  return (
    <>
      <PlayerAction
        icon={timer ? 'moon' : 'moon-outline'}
        label={t('playback.sleepTimer.title')}
        value={timer && formatPosition(timer.remainingSec)}
        isActive={timer !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<TimerChoice>
        isOpen={isSheetOpen}
        title={t('playback.sleepTimer.title')}
        options={options}
        value={timer?.type === 'minutes' ? timer.minutes : (timer?.type ?? 'off')}
        onSelect={(choice) => controller.setSleepTimer(createTimer(choice))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

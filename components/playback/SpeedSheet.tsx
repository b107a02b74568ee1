import { OptionSheet } from '@/components/ui';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useRate } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import type { AudioItem } from '@/lib/playback/audioItem';
import { PLAYBACK_RATES } from '@/lib/playback/playbackRates';

interface SpeedSheetProps {
  /** The kind of item whose speed is chosen. */
  kind: AudioItem['kind'];
  isOpen: boolean;
  onClose(): void;
}

export function SpeedSheet({ kind, ...sheetProps }: SpeedSheetProps) {
  const { t } = useLocale();
  const controller = useAudioController();
  const currentRate = useRate(kind);

  return (
    <OptionSheet
      {...sheetProps}
      title={t('playback.speed')}
      options={PLAYBACK_RATES.map((rate) => ({
        value: rate,
        label: t('playback.rate', { rate }),
        description: rate === 1 ? t('playback.normalSpeed') : undefined,
      }))}
      value={currentRate}
      onSelect={(rate) => controller.setRate(rate, kind)}
    />
  );
}

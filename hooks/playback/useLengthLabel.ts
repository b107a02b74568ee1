import { getPositionType, type AudioItem } from '@/lib/playback/audioItem';
import { useLocale } from '../useLocale';
import { useRemainingSec } from './useSavedPosition';

/** The length of `item`, the time left once it was started, or `finishedLabel` after its end. */
export function useLengthLabel(item: AudioItem, finishedLabel: string): string | undefined {
  const { t, formatDuration } = useLocale();
  const remainingSec = useRemainingSec(getPositionType(item), item.id);

  if (remainingSec === 0) return finishedLabel;
  if (remainingSec) return t('saved.remaining', { duration: formatDuration(remainingSec) });
  return item.durationSec ? formatDuration(item.durationSec) : undefined;
}

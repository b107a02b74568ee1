import { useSavedPosition } from '@/hooks/playback/useSavedPosition';
import { useLocale } from '@/hooks/useLocale';

interface MovieProgress {
  fraction: number;
  /** The time left, or "Watched". */
  label: string;
  /** Missing once the movie is finished. */
  resumeSec?: number;
}

/** `undefined` for a movie that was not started. */
export function useMovieProgress(movieId: string): MovieProgress | undefined {
  const { t, formatDuration } = useLocale();
  const position = useSavedPosition('movie', movieId);
  if (position?.isFinished) return { fraction: 1, label: t('watch.watched') };
  if (!position?.positionSec) return undefined;

  const { positionSec, durationSec } = position;
  return {
    fraction: positionSec / durationSec,
    label: t('saved.remaining', { duration: formatDuration(durationSec - positionSec) }),
    resumeSec: positionSec,
  };
}

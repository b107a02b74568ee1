import { DownloadButton } from '@/components/downloads/DownloadButton';
import { ItemRow } from '@/components/playback/ItemRow';
import type { Episode } from '@/domain/radio/schemas';
import { useRemainingSec } from '@/hooks/playback/useSavedPosition';
import { useLocale } from '@/hooks/useLocale';
import { toEpisodeItem } from '@/lib/radio/audioItems';
import type { ListedStation } from '@/lib/radio/stations';

export function EpisodeItem({ episode, station }: { episode: Episode; station: ListedStation }) {
  const { t, formatDate, formatDuration, joinDetails } = useLocale();
  const remainingSec = useRemainingSec('episode', episode.id);
  const item = toEpisodeItem(episode, station);

  function describeLength() {
    if (remainingSec === undefined) {
      return item.durationSec !== undefined && formatDuration(item.durationSec);
    }
    if (remainingSec === 0) return t('radio.episodes.played');
    return t('saved.remaining', { duration: formatDuration(remainingSec) });
  }

  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(formatDate(episode.airedAt), describeLength())}
      action={<DownloadButton item={item} />}
    />
  );
}

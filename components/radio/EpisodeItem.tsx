import { DownloadButton } from '@/components/downloads/DownloadButton';
import { ItemRow } from '@/components/playback/ItemRow';
import type { Episode } from '@/domain/radio/schemas';
import { useLengthLabel } from '@/hooks/playback/useLengthLabel';
import { useLocale } from '@/hooks/useLocale';
import { buildEpisodeItem } from '@/lib/radio/audioItems';
import type { ListedStation } from '@/lib/radio/stations';

export function EpisodeItem({ episode, station }: { episode: Episode; station: ListedStation }) {
  const { t, formatDate, joinDetails } = useLocale();
  const item = buildEpisodeItem(episode, station);
  const lengthLabel = useLengthLabel(item, t('radio.episodes.played'));

  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(formatDate(episode.airedAt), lengthLabel)}
      action={<DownloadButton item={item} />}
    />
  );
}

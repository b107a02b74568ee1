import { UNKNOWN_DURATION_SEC } from '@/domain/feeds/duration';
import { getLocalizedName, getLocalizedTitle } from '@/domain/localization';
import { findSlotOnAir } from '@/domain/radio/schedule';
import type { Episode } from '@/domain/radio/schemas';
import { buildLocalizedText, type AudioItem } from '../playback/audioItem';
import type { ListedStation } from './stations';

function getStationFields(station: ListedStation) {
  return {
    subtitle: buildLocalizedText((language) => getLocalizedName(station, language)),
    gradient: station.gradient,
    route: `/stations/${station.id}`,
  };
}

/** The live stream, titled by the show on air or, in a schedule gap, by the station's name. */
export function buildStationItem(station: ListedStation, now: Date): AudioItem {
  const slotOnAir = findSlotOnAir(station.slots, station.timeZone, now);
  const fields = getStationFields(station);
  const title = slotOnAir
    ? buildLocalizedText((language) => getLocalizedTitle(slotOnAir, language))
    : fields.subtitle;
  return { ...fields, kind: 'station', id: station.id, url: station.streamUrl, title };
}

export function buildEpisodeItem(episode: Episode, station: ListedStation): AudioItem {
  return {
    ...getStationFields(station),
    kind: 'episode',
    id: episode.id,
    url: episode.audioUrl,
    title: buildLocalizedText((language) => getLocalizedTitle(episode, language)),
    durationSec: episode.durationSec === UNKNOWN_DURATION_SEC ? undefined : episode.durationSec,
  };
}

import { UNKNOWN_DURATION_SEC } from '@/domain/feeds/duration';
import { getLocalizedName, getLocalizedTitle } from '@/domain/localization';
import type { SermonEntry } from '@/domain/sermons/schemas';

import { buildLocalizedText, type AudioItem } from '../playback/audioItem';

// Offline, the player continues with the download whose index is one higher. None follows this one.
const UNNUMBERED_SERIES_INDEX = -1;

export function buildSermonItem(sermon: SermonEntry): AudioItem {
  const { seriesId, seriesIndex = UNNUMBERED_SERIES_INDEX, durationSec } = sermon;
  return {
    kind: 'sermon',
    id: sermon.sermonId,
    url: sermon.audioUrl,
    title: buildLocalizedText((language) => getLocalizedTitle(sermon, language)),
    subtitle: buildLocalizedText((language) => getLocalizedName(sermon.speaker ?? {}, language)),
    durationSec: durationSec === UNKNOWN_DURATION_SEC ? undefined : durationSec,
    route: seriesId && `/series/${seriesId}`,
    series: seriesId ? { id: seriesId, index: seriesIndex } : undefined,
  };
}

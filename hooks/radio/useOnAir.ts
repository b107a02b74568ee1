import { findBroadcastOnAir, getBroadcastProgress } from '@/domain/radio/schedule';
import { useLocale } from '@/hooks/useLocale';
import { buildStationItem } from '@/lib/radio/audioItems';
import { formatTimeInZone } from '@/lib/radio/formatClockTime';
import type { ListedStation } from '@/lib/radio/stations';
import { useCurrentMinute } from './useCurrentMinute';
import { useDeviceTimeZone } from './useDeviceTimeZone';

/** What `station` is broadcasting this minute. `progress` is `undefined` in a schedule gap. */
export function useOnAir(station: ListedStation) {
  const { t, language } = useLocale();
  const timeZone = useDeviceTimeZone();
  const now = useCurrentMinute();
  const broadcast = findBroadcastOnAir(station, now);
  const item = buildStationItem(station, now);

  return {
    item,
    title: item.title[language],
    caption: broadcast
      ? t('radio.onAirUntil', { time: formatTimeInZone(broadcast.endsAt, timeZone, language) })
      : t('radio.onAirNow'),
    progress: broadcast && getBroadcastProgress(broadcast, now),
  };
}

import { useEffect } from 'react';

import { useAudioController } from '@/contexts/PlaybackContext';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { getMinuteStartMs } from '@/hooks/radio/useCurrentMinute';
import { useStations } from '@/hooks/radio/useStations';
import { buildStationItem } from '@/lib/radio/audioItems';

/** Keeps the show on air as the playing station's title in the players and on the lock screen. */
export function StationTitleSync() {
  const controller = useAudioController();
  const stationId = usePlayback(({ item }) => (item?.kind === 'station' ? item.id : undefined));
  const { data: stations } = useStations({ enabled: stationId !== undefined });
  const station = stations?.find(({ id }) => id === stationId);

  useEffect(() => {
    if (!station) return;
    let checkedMinuteMs: number | undefined;

    // Progress events continue on a locked Android phone, where timers stop.
    return controller.subscribeToProgress(() => {
      if (checkedMinuteMs === getMinuteStartMs()) return;
      checkedMinuteMs = getMinuteStartMs();
      controller.updateItem(buildStationItem(station, new Date()));
    });
  }, [controller, station]);

  return null;
}

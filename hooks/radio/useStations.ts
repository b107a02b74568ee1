import * as z from 'zod';

import { useCachedQuery } from '@/hooks/useCachedQuery';
import { fetchStations, listedStationSchema } from '@/lib/radio/stations';

const stationListSchema = z.array(listedStationSchema);

/** Every station with its schedule. One saved copy serves the list, each station and reminders. */
export function useStations({ enabled = true } = {}) {
  return useCachedQuery({
    queryKey: ['stations', 'withSchedules'],
    schema: stationListSchema,
    fetchResult: fetchStations,
    enabled,
  });
}

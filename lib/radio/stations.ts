import { collection, limit, orderBy, query, type Firestore } from 'firebase/firestore';
import * as z from 'zod';

import {
  scheduledStationSchema,
  stationScheduleSchema,
  stationSchema,
} from '@/domain/radio/schemas';

import { fetchDocument, fetchDocuments } from '../firebase/reads';

const MAX_STATION_COUNT = 30;

// Assigned by index: a gradient picked by id would often give two of three stations the same one.
const STATION_GRADIENTS = ['feast', 'annual', 'palm', 'lent', 'holyFifty', 'kiahk'] as const;

export const listedStationSchema = scheduledStationSchema.extend({
  gradient: z.enum(STATION_GRADIENTS),
});
export type ListedStation = z.infer<typeof listedStationSchema>;

export async function fetchStations(firestore: Firestore): Promise<ListedStation[]> {
  const stations = await fetchDocuments(
    query(collection(firestore, 'stations'), orderBy('sortOrder'), limit(MAX_STATION_COUNT)),
    stationSchema,
  );
  return Promise.all(
    stations.map(async (station, index) => {
      const path = `stationSchedules/${station.id}`;
      const schedule = await fetchDocument(firestore, path, stationScheduleSchema);
      return {
        ...station,
        slots: Object.values(schedule?.slots ?? {}),
        gradient: STATION_GRADIENTS[index % STATION_GRADIENTS.length] ?? 'annual',
      };
    }),
  );
}

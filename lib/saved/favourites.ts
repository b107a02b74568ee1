import * as z from 'zod';

import { audioItemSchema, type AudioItem } from '@/lib/playback/audioItem';
import type { StoreDefinition } from '@/lib/storage/deviceStorage';

/** Keeps the list far below the 2 MB that Android's AsyncStorage can read from one entry. */
export const MAX_FAVOURITE_COUNT = 1000;

/** The newest favourite comes first. */
export const FAVOURITES_STORE: StoreDefinition<AudioItem[]> = {
  name: 'favourites',
  schema: z.array(audioItemSchema),
  initialState: [],
};

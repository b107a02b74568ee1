import * as z from 'zod';

import type { PersistedStore, StoreDefinition } from '@/lib/storage/deviceStorage';

import type { AudioItem } from './audioItem';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

const rateSchema = z.literal(PLAYBACK_RATES).catch(1);
const groupRatesSchema = z.object({ speech: rateSchema, hymn: rateSchema });
type GroupRates = z.infer<typeof groupRatesSchema>;

export const RATES_STORE: StoreDefinition<GroupRates> = {
  name: 'playbackRates',
  schema: groupRatesSchema,
  initialState: { speech: 1, hymn: 1 },
};

/** A fast sermon must not speed up the next hymn. Kinds without a group start at normal speed. */
const RATE_GROUPS: Partial<Record<AudioItem['kind'], keyof GroupRates>> = {
  sermon: 'speech',
  episode: 'speech',
  recording: 'hymn',
};

export function getSavedRate(rates: GroupRates, kind: AudioItem['kind']): number {
  const group = RATE_GROUPS[kind];
  return group ? rates[group] : 1;
}

export type RatesStore = PersistedStore<GroupRates>;

export function saveRate(store: RatesStore, kind: AudioItem['kind'], rate: number): void {
  const group = RATE_GROUPS[kind];
  // On a full phone the rate still holds until the app closes.
  if (group) store.updateState((rates) => ({ ...rates, [group]: rate })).catch(() => {});
}

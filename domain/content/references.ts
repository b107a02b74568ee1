import type { ContentType } from './contentTypes';

export interface Reference {
  source: ContentType | 'threads';
  field: string;
  target: ContentType;
  /** The source items are parts of the target and are deleted with it. */
  isOwned?: boolean;
}

/** Every field that holds the id of a catalogue item. */
export const REFERENCES: Reference[] = [
  { source: 'sermons', field: 'speakerId', target: 'speakers' },
  { source: 'sermons', field: 'topic', target: 'topics' },
  { source: 'sermons', field: 'seriesId', target: 'series' },
  { source: 'feeds', field: 'speakerId', target: 'speakers' },
  { source: 'feeds', field: 'topic', target: 'topics' },
  { source: 'feeds', field: 'seriesId', target: 'series' },
  { source: 'feeds', field: 'stationId', target: 'stations' },
  { source: 'episodes', field: 'stationId', target: 'stations' },
  { source: 'scheduleSlots', field: 'stationId', target: 'stations', isOwned: true },
  { source: 'hymns', field: 'seasonId', target: 'seasons' },
  { source: 'recordings', field: 'hymnId', target: 'hymns', isOwned: true },
  { source: 'threads', field: 'forumId', target: 'forums' },
];

export function listReferencesFrom(source: ContentType): Reference[] {
  return REFERENCES.filter((reference) => reference.source === source);
}

/** The field that holds the station, season or hymn under which editors list an item. */
export const PARENT_FIELDS: Partial<Record<ContentType, string>> = {
  scheduleSlots: 'stationId',
  episodes: 'stationId',
  hymns: 'seasonId',
  recordings: 'hymnId',
};

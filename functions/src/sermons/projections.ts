import type { Firestore } from 'firebase-admin/firestore';

import { parseDocuments } from '@/domain/documents';
import { buildTokenMap } from '@/domain/search/searchTokens';
import {
  filterEntrySchema,
  speakerSchema,
  type Series,
  type Sermon,
  type SermonFacet,
  type Speaker,
  type Topic,
} from '@/domain/sermons/schemas';
import { getFilterSortKey, getSermonEntryId } from '@/domain/sermons/sortKeys';

import type { ContentChange, DocumentWrite, Projection } from '../content/projection';
import { buildSearchEntry, syncSpeakerNames } from './searchEntries';

function getEntryPath(sermon: Sermon): string {
  return `sermonSearchEntries/${getSermonEntryId(sermon)}`;
}

function buildEntryWrite(sermon: Sermon, speakers: Speaker[]): DocumentWrite {
  const speaker = speakers.find((candidate) => candidate.id === sermon.speakerId);
  return { operation: 'set', path: getEntryPath(sermon), data: buildSearchEntry(sermon, speaker) };
}

function buildFilterWrites(
  facet: SermonFacet,
  changes: ContentChange<Speaker | Topic | Series>[],
): DocumentWrite[] {
  return changes.map(({ before, after }) => {
    const path = `sermonFilterEntries/${facet}_${(after ?? before)?.id}`;
    if (!after) return { operation: 'delete', path };

    const entry = filterEntrySchema.parse({ ...after, value: after.id });
    const data = {
      ...entry,
      facet,
      sortKeys: { ar: getFilterSortKey(entry, 'ar'), en: getFilterSortKey(entry, 'en') },
      tokens: buildTokenMap([entry.name, entry.nameAr, entry.nameEn]),
    };
    return { operation: 'set', path, data };
  });
}

async function fetchSpeakersOf(firestore: Firestore, sermons: Sermon[]): Promise<Speaker[]> {
  const speakerIds = [...new Set(sermons.map((sermon) => sermon.speakerId))];
  if (speakerIds.length === 0) return [];
  const references = speakerIds.map((id) => firestore.doc(`speakers/${id}`));
  return parseDocuments(await firestore.getAll(...references), speakerSchema);
}

const projectSermons: Projection<Sermon> = async (firestore, changes) => {
  const sermons = changes.flatMap((change) => change.after ?? []);
  const speakers = await fetchSpeakersOf(firestore, sermons);
  const entryWrites = sermons.map((sermon) => buildEntryWrite(sermon, speakers));

  // An entry's id contains publishedAt, so a changed date leaves an entry to delete.
  const currentPaths = new Set(entryWrites.map((write) => write.path));
  const deletions = changes
    .flatMap(({ before }) => (before ? getEntryPath(before) : []))
    .filter((path) => !currentPaths.has(path))
    .map((path): DocumentWrite => ({ operation: 'delete', path }));
  return [...deletions, ...entryWrites];
};

// The search entries are committed first, so that after a failure the speaker is unchanged and
// saving again completes them.
const projectSpeakers: Projection<Speaker> = async (firestore, changes) => {
  const speakers = changes.flatMap((change) => change.after ?? []);
  await Promise.all(speakers.map((speaker) => syncSpeakerNames(firestore, speaker)));
  return buildFilterWrites('speakerId', changes);
};

const projectTopics: Projection<Topic> = async (_firestore, changes) =>
  buildFilterWrites('topic', changes);

const projectSeries: Projection<Series> = async (_firestore, changes) =>
  buildFilterWrites('seriesId', changes);

export const SERMON_PROJECTIONS = {
  sermons: projectSermons,
  speakers: projectSpeakers,
  topics: projectTopics,
  series: projectSeries,
};

import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import { parseDocuments } from '@/domain/documents';
import { buildTokenMap } from '@/domain/search/searchTokens';
import {
  filterEntrySchema,
  sermonSchema,
  speakerSchema,
  type Series,
  type Sermon,
  type SermonFacet,
  type Speaker,
  type Topic,
} from '@/domain/sermons/schemas';
import { listSearchableTexts } from '@/domain/sermons/search';
import { getFilterSortKey, getSeriesSortKey, getSermonEntryId } from '@/domain/sermons/sortKeys';

import type { ContentChange, DocumentWrite, Projection } from '../content/projection';

const MAX_IN_FILTER_VALUE_COUNT = 30;

function getEntryPath(sermon: Sermon): string {
  return `sermonSearchEntries/${getSermonEntryId(sermon)}`;
}

function buildEntryWrite(sermon: Sermon, speakers: Speaker[]): DocumentWrite {
  const { id, ...fields } = sermon;
  const speaker = speakers.find((candidate) => candidate.id === sermon.speakerId);
  const names = speaker && { name: speaker.name, nameAr: speaker.nameAr, nameEn: speaker.nameEn };
  return {
    operation: 'set',
    path: getEntryPath(sermon),
    data: {
      ...fields,
      sermonId: id,
      speaker: names,
      seriesSortKey: sermon.seriesId && getSeriesSortKey(sermon),
      tokens: buildTokenMap(listSearchableTexts({ ...sermon, speaker: names })),
    },
  };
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

async function fetchSermonsBy(firestore: Firestore, speakers: Speaker[]): Promise<Sermon[]> {
  const speakerIds = speakers.map((speaker) => speaker.id);
  const snapshots = await Promise.all(
    splitIntoChunks(speakerIds, MAX_IN_FILTER_VALUE_COUNT).map((ids) =>
      firestore.collection('sermons').where('speakerId', 'in', ids).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => parseDocuments(snapshot.docs, sermonSchema));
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

// Entries are rewritten even if the name is unchanged, because a rename that failed between two
// commits leaves some of them with a name that the speaker does not have.
const projectSpeakers: Projection<Speaker> = async (firestore, changes) => {
  const speakers = changes.flatMap((change) => change.after ?? []);
  const sermons = await fetchSermonsBy(firestore, speakers);
  return [
    ...buildFilterWrites('speakerId', changes),
    ...sermons.map((sermon) => buildEntryWrite(sermon, speakers)),
  ];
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

import { endAt, limit, orderBy, query, startAfter, type Firestore } from 'firebase/firestore';

import { getLocalizedName } from '@/domain/localization';
import {
  seriesSchema,
  sermonEntrySchema,
  sermonSchema,
  type Sermon,
} from '@/domain/sermons/schemas';
import { getSeriesSortKey } from '@/domain/sermons/sortKeys';
import { fetchCount, fetchDocument, fetchDocuments, MAX_DOCUMENT_COUNT } from '../firebase/reads';
import { FORMATTERS } from '../format/formatters';
import { i18n } from '../i18n';
import { buildLocalizedText, type AudioItem } from '../playback/audioItem';
import { buildSermonItem } from './buildSermonItem';
import { buildSermonQuery } from './sermonQueries';

function fetchSermon(firestore: Firestore, item: AudioItem) {
  return fetchDocument(firestore, `sermons/${item.id}`, sermonSchema);
}

function buildSeriesQuery(firestore: Firestore, { seriesId }: Sermon) {
  return query(buildSermonQuery(firestore, { seriesId }), orderBy('seriesSortKey'));
}

async function fetchSeriesPosition(firestore: Firestore, sermon: Sermon) {
  const parts = buildSeriesQuery(firestore, sermon);
  const [series, partNumber, partCount] = await Promise.all([
    fetchDocument(firestore, `series/${sermon.seriesId}`, seriesSchema),
    fetchCount(query(parts, endAt(getSeriesSortKey(sermon)))),
    fetchCount(parts),
  ]);
  return { series, partNumber, partCount };
}

type SeriesPosition = Awaited<ReturnType<typeof fetchSeriesPosition>>;

function buildCaption({ series, partNumber, partCount }: SeriesPosition) {
  return buildLocalizedText((language) =>
    FORMATTERS[language].joinDetails(
      getLocalizedName(series ?? {}, language),
      partCount < MAX_DOCUMENT_COUNT &&
        i18n.getFixedT(language)('sermons.series.partOfCount', { partNumber, partCount }),
    ),
  );
}

/** Such as "Spiritual life · part 3 of 12", or `undefined` if `item` is in no series. */
export async function fetchSeriesCaption(firestore: Firestore, item: AudioItem) {
  const sermon = await fetchSermon(firestore, item);
  return sermon?.seriesId ? buildCaption(await fetchSeriesPosition(firestore, sermon)) : undefined;
}

/** Up to `maxCount` sermons that follow `item` in its series, in order. */
export async function fetchFollowingSermons(
  firestore: Firestore,
  item: AudioItem,
  maxCount: number,
): Promise<AudioItem[]> {
  // A saved `item` can be older than an editor's change to the order of its series.
  const sermon = await fetchSermon(firestore, item);
  if (!sermon?.seriesId) return [];

  const followingParts = query(
    buildSeriesQuery(firestore, sermon),
    startAfter(getSeriesSortKey(sermon)),
    limit(maxCount),
  );
  const [entries, position] = await Promise.all([
    fetchDocuments(followingParts, sermonEntrySchema),
    fetchSeriesPosition(firestore, sermon),
  ]);
  return entries.map((entry, index) => ({
    ...buildSermonItem(entry),
    caption: buildCaption({ ...position, partNumber: position.partNumber + index + 1 }),
  }));
}

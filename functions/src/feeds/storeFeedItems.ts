import type { Firestore } from 'firebase-admin/firestore';

import { isAcceptedMediaUrl } from '@/domain/content/mediaUrls';
import type { FeedImportResult } from '@/domain/feeds/contracts';
import type { Feed } from '@/domain/news/schemas';
import { toWallClock } from '@/domain/timeZone';

import type { ServerContext } from '../serverContext';
import type { IdentifiedFeedItem } from './assignItemIds';
import { FeedError } from './feedError';
import { createNewContent, discardCataloguedAudio, filterNewItems } from './newContent';
import { getDurationSec, sortInSeriesOrder } from './podcastItems';

type AudioFeedItem = IdentifiedFeedItem & { audioUrl: string };

function getRequiredSetting<Field extends keyof Feed>(feed: Feed, field: Field) {
  const value = feed[field];
  if (!value) throw new FeedError('incompleteSettings', `target ${feed.target} requires ${field}`);
  return value;
}

/** An item with no date, or with a future one that would pin it to the top, gets the present time. */
function getPublishedAt({ publishedAt }: IdentifiedFeedItem): Date {
  const now = new Date();
  return publishedAt && publishedAt < now ? publishedAt : now;
}

function storeNewsItems(context: ServerContext, feed: Feed, items: IdentifiedFeedItem[]) {
  const newsItems = items.map(({ imageUrl = '', ...item }) => ({
    ...item,
    section: getRequiredSetting(feed, 'section'),
    lang: feed.lang,
    imageUrl: isAcceptedMediaUrl(imageUrl, context.acceptedMediaOrigins) ? imageUrl : undefined,
    publishedAt: getPublishedAt(item),
    source: 'feed' as const,
    sourceName: feed.name,
  }));
  return createNewContent(context.firestore, 'newsItems', newsItems);
}

async function fetchLastSeriesIndex(firestore: Firestore, seriesId: string): Promise<number> {
  const snapshot = await firestore
    .collection('sermons')
    .where('seriesId', '==', seriesId)
    .orderBy('seriesIndex', 'desc')
    .limit(1)
    .get();
  return snapshot.docs[0]?.get('seriesIndex') ?? 0;
}

/** New sermons continue the series, because a feed may list only its latest episodes. */
async function storeSermons(firestore: Firestore, feed: Feed, items: AudioFeedItem[]) {
  const seriesId = getRequiredSetting(feed, 'seriesId');
  const newItems = await filterNewItems(firestore, 'sermons', sortInSeriesOrder(items));
  const sermons = newItems.map((item) => ({
    ...item,
    lang: feed.lang,
    speakerId: getRequiredSetting(feed, 'speakerId'),
    topic: getRequiredSetting(feed, 'topic'),
    seriesId,
    durationSec: getDurationSec(item),
    publishedAt: toWallClock(getPublishedAt(item), feed.timeZone).isoDate,
  }));
  const newSermons = await discardCataloguedAudio(firestore, 'sermons', sermons);
  const lastSeriesIndex = await fetchLastSeriesIndex(firestore, seriesId);
  return createNewContent(
    firestore,
    'sermons',
    newSermons.map((sermon, index) => ({ ...sermon, seriesIndex: lastSeriesIndex + index + 1 })),
  );
}

async function storeEpisodes(firestore: Firestore, feed: Feed, items: AudioFeedItem[]) {
  const newItems = await filterNewItems(firestore, 'episodes', items);
  const episodes = newItems.map((item) => ({
    ...item,
    stationId: getRequiredSetting(feed, 'stationId'),
    durationSec: getDurationSec(item),
    airedAt: getPublishedAt(item),
  }));
  const newEpisodes = await discardCataloguedAudio(firestore, 'episodes', episodes);
  return createNewContent(firestore, 'episodes', newEpisodes);
}

/** Adds the new ones among `items` to the collection that `feed.target` names. */
export async function storeFeedItems(
  context: ServerContext,
  feed: Feed,
  items: IdentifiedFeedItem[],
): Promise<FeedImportResult> {
  if (feed.target === 'news') return { addedCount: await storeNewsItems(context, feed, items) };

  const audioItems = items.filter((item): item is AudioFeedItem => item.audioUrl !== undefined);
  if (items.length > 0 && audioItems.length === 0) return { addedCount: 0, error: 'noAudio' };

  const acceptedItems = audioItems.filter((item) =>
    isAcceptedMediaUrl(item.audioUrl, context.acceptedMediaOrigins),
  );
  const storeItems = feed.target === 'sermons' ? storeSermons : storeEpisodes;
  return {
    addedCount: await storeItems(context.firestore, feed, acceptedItems),
    error: acceptedItems.length < audioItems.length ? 'insecureMedia' : undefined,
  };
}

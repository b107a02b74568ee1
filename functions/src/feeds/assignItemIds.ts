import type { Feed } from '@/domain/news/schemas';

import { computeDigest } from '../digest';
import type { FeedItem } from './parseFeedItems';

const URI_OR_UUID = /:|^[\da-f-]{32,}$/i;

export type IdentifiedFeedItem = FeedItem & { id: string };

function getItemKey(item: FeedItem): string {
  // The BBC appends a story's position on its front page to the guid, as in "…/article#3".
  const guid = item.guid?.replace(/^(https?:.+)#\d+$/, '$1');
  return guid ?? item.audioUrl ?? item.link ?? computeDigest([item.title, item.publishedAt]);
}

/**
 * Gives each item an id that every later import computes again, and drops repeated items. Stored
 * items and tombstones have these ids, so a change to the formula would import everything twice.
 */
export function assignItemIds(feed: Feed, items: FeedItem[]): IdentifiedFeedItem[] {
  const titlesByKey = new Map<string, Set<string>>();
  for (const item of items) {
    const key = getItemKey(item);
    titlesByKey.set(key, (titlesByKey.get(key) ?? new Set<string>()).add(item.title));
  }

  const destinations = { news: feed.lang, sermons: feed.seriesId, episodes: feed.stationId };
  const itemsById = new Map<string, IdentifiedFeedItem>();
  for (const item of items) {
    const key = getItemKey(item);
    // A key such as "17" is unique only in its own feed, and some feeds give every item one link.
    const feedId = URI_OR_UUID.test(key) ? '' : feed.id;
    const title = titlesByKey.get(key)?.size === 1 ? '' : item.title;
    const id = `feed-${computeDigest([destinations[feed.target], feedId, key, title])}`;
    if (!itemsById.has(id)) itemsById.set(id, { ...item, id });
  }
  return [...itemsById.values()];
}

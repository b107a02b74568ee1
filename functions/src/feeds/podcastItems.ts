import { UNKNOWN_DURATION_SEC } from '@/domain/feeds/duration';
import { durationSecSchema } from '@/domain/fields';

import type { FeedItem } from './parseFeedItems';

function compareEpisodeNumbers(a: FeedItem, b: FeedItem): number {
  return (
    (a.seasonNumber ?? 1) - (b.seasonNumber ?? 1) ||
    Number(a.episodeNumber) - Number(b.episodeNumber)
  );
}

/**
 * First episode first: by episode number if every item has one, else by date if every item has one,
 * else in reverse feed order.
 */
export function sortInSeriesOrder<Item extends FeedItem>(items: Item[]): Item[] {
  const sortedItems = [...items].reverse();
  if (items.every((item) => item.publishedAt)) {
    sortedItems.sort((a, b) => Number(a.publishedAt) - Number(b.publishedAt));
  }
  if (items.every((item) => item.episodeNumber !== undefined)) {
    sortedItems.sort(compareEpisodeNumbers);
  }
  return sortedItems;
}

/**
 * A missing duration is not estimated from the file size: the player takes audio that ends before
 * `durationSec` for a cut stream, so an estimate that is too long would keep it from finishing.
 */
export function getDurationSec({ durationSec = 0 }: FeedItem): number {
  return durationSecSchema.safeParse(Math.round(durationSec)).data ?? UNKNOWN_DURATION_SEC;
}

import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { splitIntoChunks } from '@/domain/collections';
import { parseDocument, parseDocuments } from '@/domain/documents';
import type { FeedImportResult } from '@/domain/feeds/contracts';
import { feedSchema, type Feed } from '@/domain/news/schemas';

import { computeDigest } from '../digest';
import { HttpError, type HttpClient } from '../http/httpClient';
import type { ServerContext } from '../serverContext';
import { assignItemIds } from './assignItemIds';
import { FeedError } from './feedError';
import { parseFeedItems, type FeedItem } from './parseFeedItems';
import { storeFeedItems } from './storeFeedItems';

const FEED_LIMITS = { timeoutMs: 15_000, maxByteCount: 20_000_000 };
const CONCURRENT_FEED_COUNT = 4;

async function downloadFeedItems(httpClient: HttpClient, feed: Feed): Promise<FeedItem[]> {
  const { url, status, headers, body } = await httpClient.fetchBody(feed.url, FEED_LIMITS);
  if (status !== 200) throw new FeedError('unreachable', `status must be 200, received ${status}`);

  const charset = /charset="?([\w-]+)/i.exec(headers['content-type'] ?? '')?.[1];
  return parseFeedItems(body, { feedUrl: url, timeZone: feed.timeZone, charset });
}

async function importNewItems(context: ServerContext, feed: Feed): Promise<FeedImportResult> {
  const items = assignItemIds(feed, await downloadFeedItems(context.httpClient, feed));

  // A feed that lists the same items as at its last complete import costs one read.
  const stateReference = context.firestore.doc(`feedStates/${feed.id}`);
  const itemIdsDigest = computeDigest([feed.target, items.map((item) => item.id).sort()]);
  if ((await stateReference.get()).get('itemIdsDigest') === itemIdsDigest) return { addedCount: 0 };

  const result = await storeFeedItems(context, feed, items);
  if (!result.error) await stateReference.set({ itemIdsDigest });
  return result;
}

/** Imports the new items of `feed` and records the outcome on its document. */
async function importFeed(context: ServerContext, feed: Feed): Promise<FeedImportResult> {
  const result = await importNewItems(context, feed).catch((error: unknown) => {
    if (!(error instanceof FeedError || error instanceof HttpError)) throw error;
    return { addedCount: 0, error: error.reason };
  });
  await context.firestore.doc(`feeds/${feed.id}`).update({
    lastFetchedAt: new Date(),
    lastError: result.error ?? FieldValue.delete(),
  });
  return result;
}

export async function fetchFeed(context: ServerContext, { feedId }: { feedId: string }) {
  const feed = parseDocument(await context.firestore.doc(`feeds/${feedId}`).get(), feedSchema);
  if (!feed) throw new HttpsError('not-found', `feedId ${feedId} names no feed`);
  return importFeed(context, feed);
}

/** Tries every feed. It rejects, after the last one, only for failures that no feed records. */
export async function importFeeds(context: ServerContext): Promise<void> {
  const { docs } = await context.firestore.collection('feeds').get();
  const errors: unknown[] = [];
  for (const feeds of splitIntoChunks(parseDocuments(docs, feedSchema), CONCURRENT_FEED_COUNT)) {
    await Promise.all(
      feeds.map((feed) => importFeed(context, feed).catch((error) => errors.push(error))),
    );
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} feed imports failed`);
}

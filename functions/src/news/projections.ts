import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { headlineSchema, type NewsItem } from '@/domain/news/schemas';

import type { Projection } from '../content/projection';

const projectNewsItems: Projection<NewsItem> = async (_firestore, changes) =>
  changes.map(({ before, after }) =>
    after
      ? { operation: 'set', path: `newsHeadlines/${after.id}`, data: headlineSchema.parse(after) }
      : { operation: 'delete', path: `newsHeadlines/${before?.id}` },
  );

export const NEWS_PROJECTIONS = { newsItems: projectNewsItems };

/** Writes `item`, including fields beyond `NewsItem`, and its headline in `transaction`. */
export function setNewsItem(firestore: Firestore, transaction: Transaction, item: NewsItem): void {
  transaction.set(firestore.doc(`newsItems/${item.id}`), item);
  transaction.set(firestore.doc(`newsHeadlines/${item.id}`), headlineSchema.parse(item));
}

/** Deletes a news item and its headline in `transaction`. */
export function deleteNewsItem(firestore: Firestore, transaction: Transaction, id: string): void {
  transaction.delete(firestore.doc(`newsItems/${id}`));
  transaction.delete(firestore.doc(`newsHeadlines/${id}`));
}

import type { Firestore } from 'firebase-admin/firestore';

/** `before` is missing for a created item and `after` for a deleted one. */
export interface ContentChange<Item> {
  before?: Item;
  after?: Item;
}

export type DocumentWrite =
  | { operation: 'set' | 'merge'; path: string; data: object }
  | { operation: 'delete'; path: string };

/** Computes the derived documents that are committed together with `changes`. */
export type Projection<Item> = (
  firestore: Firestore,
  changes: ContentChange<Item>[],
) => Promise<DocumentWrite[]>;

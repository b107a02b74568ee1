import {
  endBefore,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  startAt,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { parseDocuments } from '@/domain/documents';

import { listenWithWatchdog } from './listenerWatchdog';
import type { LiveSource, LiveState } from './liveSource';

interface LiveListOptions<Item> {
  /** The collection and its filters, without order or limit. */
  source: Query;
  /** A timestamp field. The list is ordered newest first. */
  orderField: string;
  itemSchema: z.ZodType<Item>;
  pageSize: number;
}

interface LiveListState<Item> extends LiveState<Item[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
}

/** One listener and its last result. */
interface Segment<Item> {
  constraints: QueryConstraint[];
  /** The document after which the segment starts. */
  cursor?: QueryDocumentSnapshot;
  /** The last document of a full page. */
  nextCursor?: QueryDocumentSnapshot;
  items?: Item[];
  failureReason?: Error;
  unsubscribe?(): void;
}

/**
 * A paged list whose loaded items all stay live. A single listener with a growing limit would read
 * every loaded page again for each new one, and would drop its oldest item whenever one is added.
 * So the newest document at the start is a fixed anchor: segment 0 holds everything newer, and
 * each further segment holds one page.
 */
export class LiveList<Item extends { id: string }> implements LiveSource<LiveListState<Item>> {
  readonly store = createStore<LiveListState<Item>>(() => ({
    data: undefined,
    failureReason: null,
    hasNextPage: false,
    isLoadingNextPage: false,
  }));
  private segments: Segment<Item>[] = [{ constraints: [limit(1)] }];
  private isAnchored = false;

  constructor(private readonly options: LiveListOptions<Item>) {}

  startListening(): void {
    for (const segment of this.segments) this.subscribeSegment(segment);
    this.publishState();
  }

  stopListening(): void {
    for (const segment of this.segments) segment.unsubscribe?.();
  }

  loadNextPage(): void {
    const cursor = this.segments.at(-1)?.nextCursor;
    if (!cursor) return;
    const page: Segment<Item> = { constraints: [] };
    this.segments.push(page);
    this.subscribePageAfter(page, cursor);
    this.publishState();
  }

  private subscribePageAfter(page: Segment<Item>, cursor: QueryDocumentSnapshot): void {
    page.cursor = cursor;
    page.constraints = [startAfter(cursor), limit(this.options.pageSize)];
    this.subscribeSegment(page);
  }

  private subscribeSegment(segment: Segment<Item>): void {
    const { source, orderField } = this.options;
    const segmentQuery = query(source, orderBy(orderField, 'desc'), ...segment.constraints);

    segment.unsubscribe?.();
    segment.failureReason = undefined;
    segment.unsubscribe = listenWithWatchdog<QuerySnapshot>(
      (observer) => onSnapshot(segmentQuery, { includeMetadataChanges: true }, observer),
      {
        next: ({ docs }) =>
          this.isAnchored ? this.updateSegment(segment, docs) : this.setAnchor(docs[0]),
        error: (error) => {
          segment.failureReason = error;
          this.publishState();
        },
      },
    );
  }

  private setAnchor(anchor: QueryDocumentSnapshot | undefined): void {
    this.stopListening();
    this.isAnchored = true;
    this.segments = anchor
      ? [
          { constraints: [endBefore(anchor)] },
          { constraints: [startAt(anchor), limit(this.options.pageSize)] },
        ]
      : [{ constraints: [] }];
    this.startListening();
  }

  private updateSegment(segment: Segment<Item>, documents: QueryDocumentSnapshot[]): void {
    const index = this.segments.indexOf(segment);
    segment.items = parseDocuments(documents, this.options.itemSchema);
    segment.nextCursor = index > 0 ? documents[this.options.pageSize - 1] : undefined;
    segment.failureReason = undefined;

    // A restored item pushes the last one out of its page, so the next page must start earlier.
    const nextPage = this.segments[index + 1];
    const { nextCursor } = segment;
    if (nextCursor && nextPage?.cursor && this.mayPrecede(nextCursor, nextPage.cursor)) {
      this.subscribePageAfter(nextPage, nextCursor);
    }
    this.publishState();
  }

  private mayPrecede(first: QueryDocumentSnapshot, second: QueryDocumentSnapshot): boolean {
    const { orderField } = this.options;
    return (
      first.id !== second.id &&
      first.get(orderField).toMillis() >= second.get(orderField).toMillis()
    );
  }

  private publishState(): void {
    const { segments } = this;
    const lastSegment = segments.at(-1);
    const hasFirstPage = segments.slice(0, 2).every((segment) => segment.items);
    // A page that loses an item takes the first one of the next page, so pages can overlap.
    const itemsById = new Map(
      segments.flatMap((segment) => segment.items ?? []).map((item) => [item.id, item]),
    );

    this.store.setState({
      data: hasFirstPage ? [...itemsById.values()] : undefined,
      failureReason: segments.find((segment) => segment.failureReason)?.failureReason ?? null,
      hasNextPage: lastSegment?.nextCursor !== undefined,
      isLoadingNextPage: hasFirstPage && !lastSegment?.items && !lastSegment?.failureReason,
    });
  }
}

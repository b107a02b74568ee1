import { createStore } from 'zustand/vanilla';

import { isSameItem, type AudioItem } from './audioItem';

/** Firestore needs timers, which stop on a locked Android phone, so the queue is read ahead. */
const QUEUE_LENGTH = 10;
const REFILL_LENGTH = 2;

interface SeriesSources {
  fetchFollowingItems(item: AudioItem, count: number): Promise<AudioItem[]>;
  getDownloadedItems(): AudioItem[];
}

interface QueueState {
  items: AudioItem[];
  status: 'stale' | 'loading' | 'loaded' | 'failed';
}

/** The unbroken run of parts in `candidates` that follows `item`. */
function findFollowingParts({ series }: AudioItem, candidates: AudioItem[]): AudioItem[] {
  const nextPart = candidates.find(
    (other) => series && other.series?.id === series.id && other.series.index === series.index + 1,
  );
  return nextPart ? [nextPart, ...findFollowingParts(nextPart, candidates)] : [];
}

/** The sermons that play after the current one. Without a connection these are its downloads. */
export class SeriesQueue {
  readonly store = createStore<QueueState>(() => ({ items: [], status: 'loaded' }));
  private currentItem?: AudioItem;

  constructor(private readonly sources: SeriesSources) {}

  setCurrentItem(item: AudioItem): void {
    this.currentItem = item;
    const queuedItems = this.store.getState().items;
    const index = queuedItems.findIndex((other) => isSameItem(other, item));
    const remainingItems = index < 0 ? [] : queuedItems.slice(index + 1);
    this.store.setState({
      items:
        remainingItems.length > 0
          ? remainingItems
          : findFollowingParts(item, this.sources.getDownloadedItems()),
      status: item.series && remainingItems.length < REFILL_LENGTH ? 'stale' : 'loaded',
    });
  }

  /** Does nothing when the queue is complete or already loading. */
  async loadItems(): Promise<void> {
    const item = this.currentItem;
    const { status } = this.store.getState();
    if (!item || status === 'loaded' || status === 'loading') return;

    this.store.setState({ status: 'loading' });
    try {
      const items = await this.sources.fetchFollowingItems(item, QUEUE_LENGTH);
      if (this.currentItem === item) this.store.setState({ items, status: 'loaded' });
    } catch {
      if (this.currentItem === item) this.store.setState({ status: 'failed' });
    }
  }
}

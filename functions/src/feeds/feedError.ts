import type { FeedErrorReason } from '@/domain/news/schemas';

/** A failure that an editor can act on. `reason` is stored as the feed's `lastError`. */
export class FeedError extends Error {
  constructor(
    readonly reason: FeedErrorReason,
    message: string,
  ) {
    super(message);
  }
}

import { onSchedule } from 'firebase-functions/scheduler';

import { fetchFeedContract } from '@/domain/feeds/contracts';

import { authorizeEditor, defineCallable } from '../callables';
import { fetchFeed, importFeeds } from '../feeds/importFeeds';
import type { GetContext } from '../serverContext';

// A feed of 20 MB is parsed in memory, and can add thousands of episodes.
const FEED_OPTIONS = { timeoutSeconds: 540, memory: '1GiB' } as const;

export function createNewsFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, fetchFeedContract, authorizeEditor, fetchFeed, FEED_OPTIONS),
    importFeeds: onSchedule({ schedule: 'every 30 minutes', ...FEED_OPTIONS }, () =>
      importFeeds(getContext()),
    ),
  };
}

import { onSchedule } from 'firebase-functions/scheduler';

import { fetchFeedContract } from '@/domain/feeds/contracts';

import { authorizeEditor, defineCallable } from '../callables';
import { fetchFeed, importFeeds } from '../feeds/importFeeds';
import type { GetContext } from '../serverContext';

export function createNewsFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, fetchFeedContract, authorizeEditor, fetchFeed),
    importFeeds: onSchedule(
      { schedule: 'every 30 minutes', timeoutSeconds: 540, memory: '1GiB' },
      () => importFeeds(getContext()),
    ),
  };
}

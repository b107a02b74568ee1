import { onSchedule } from 'firebase-functions/scheduler';

import {
  fillDailyEntriesContract,
  importLectionaryBatchContract,
} from '@/domain/lectionary/contracts';

import { authorizeEditor, defineCallable } from '../callables';
import { importLectionaryBatch } from '../lectionary/importLectionaryBatch';
import type { GetContext } from '../serverContext';
import { fillComingDays, fillDailyEntries } from './fillDailyEntries';

export function createDailyFunctions(getContext: GetContext) {
  return {
    ...defineCallable(
      getContext,
      importLectionaryBatchContract,
      authorizeEditor,
      importLectionaryBatch,
    ),
    ...defineCallable(getContext, fillDailyEntriesContract, authorizeEditor, fillDailyEntries),
    fillComingDays: onSchedule({ schedule: 'every day 01:00', timeoutSeconds: 300 }, async () => {
      await fillComingDays(getContext());
    }),
  };
}

import { onSchedule } from 'firebase-functions/scheduler';

import type { GetContext } from '../serverContext';
import { checkStreams } from './checkStreams';

export function createRadioFunctions(getContext: GetContext) {
  return {
    checkStreams: onSchedule({ schedule: 'every 30 minutes', timeoutSeconds: 540 }, () =>
      checkStreams(getContext()),
    ),
  };
}

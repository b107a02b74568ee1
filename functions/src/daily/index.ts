import type { GetContext } from '../serverContext';

export function createDailyFunctions(_getContext: GetContext) {
  return {};
}

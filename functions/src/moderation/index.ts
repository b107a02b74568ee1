import type { GetContext } from '../serverContext';

export function createModerationFunctions(_getContext: GetContext) {
  return {};
}

import type { GetContext } from '../serverContext';

export function createPageFunctions(_getContext: GetContext) {
  return {};
}

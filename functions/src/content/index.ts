import type { GetContext } from '../serverContext';

export function createContentFunctions(_getContext: GetContext) {
  return {};
}

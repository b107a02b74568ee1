import type { GetContext } from '../serverContext';

export function createNewsFunctions(_getContext: GetContext) {
  return {};
}

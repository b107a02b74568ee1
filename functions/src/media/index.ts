import type { GetContext } from '../serverContext';

export function createMediaFunctions(_getContext: GetContext) {
  return {};
}

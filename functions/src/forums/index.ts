import type { GetContext } from '../serverContext';

export function createForumFunctions(_getContext: GetContext) {
  return {};
}

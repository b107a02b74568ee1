import type { GetContext } from '../serverContext';

export function createContactFunctions(_getContext: GetContext) {
  return {};
}

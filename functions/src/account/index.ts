import type { GetContext } from '../serverContext';

export function createAccountFunctions(_getContext: GetContext) {
  return {};
}

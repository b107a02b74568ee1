import type { GetContext } from '../serverContext';

export function createEditorFunctions(_getContext: GetContext) {
  return {};
}

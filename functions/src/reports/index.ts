import type { GetContext } from '../serverContext';

export function createReportFunctions(_getContext: GetContext) {
  return {};
}

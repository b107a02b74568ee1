import type { QueryClient } from '@tanstack/react-query';

import { ACCOUNT_SCOPE } from '../queries';

/** The prefix of every query for reports that only the signed-in account may read. */
export const PRIVATE_REPORTS_KEY = [ACCOUNT_SCOPE, 'reports'];
export const PUBLISHED_REPORTS_KEY = ['publishedReports'];

export function invalidatePrivateReports(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: PRIVATE_REPORTS_KEY });
}

export function invalidateAllReports(queryClient: QueryClient): void {
  for (const queryKey of [PRIVATE_REPORTS_KEY, PUBLISHED_REPORTS_KEY, ['newsHeadlines']]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

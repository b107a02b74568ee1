import { useMutation, useQueryClient } from '@tanstack/react-query';
import type * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { useDeviceStorage } from '@/contexts/StorageContext';
import type { CallableContract } from '@/domain/callable';
import { getErrorMessageKey, getErrorReason } from '@/lib/errors';
import { playCommitHaptic, showToast } from '@/lib/feedback';
import { callFunction } from '@/lib/firebase/callFunction';
import { invalidateAllReports } from '@/lib/reports/queryKeys';
import { useLocale } from '../useLocale';

/** Calls a function that changes the state of a report, and refreshes everything that shows it. */
export function useReportMutation<Input extends z.ZodType>(
  contract: CallableContract<Input>,
  successMessage: string,
) {
  const { t } = useLocale();
  const { functions } = useServices();
  const queryClient = useQueryClient();
  const { queryCache } = useDeviceStorage();

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (input: z.input<Input>) => callFunction(functions, contract, input),
    onSuccess: () => {
      playCommitHaptic();
      showToast(successMessage);
      // Invalidation does not reach a saved list, which would keep a retracted headline.
      queryCache.removeScope('newsHeadlines').catch(console.warn);
    },
    onError: (cause) => {
      // The refetch unmounts the controls that would show an inline error.
      if (isAlreadyDecided(cause)) showToast(t('reports.review.alreadyDecided'));
    },
    onSettled: () => invalidateAllReports(queryClient),
  });

  const errorMessage = error && !isAlreadyDecided(error) && t(getErrorMessageKey(error));
  return { mutate, isPending, isSubmitted: isPending || isSuccess, errorMessage };
}

function isAlreadyDecided(error: unknown): boolean {
  return getErrorReason(error) === 'alreadyDecided';
}

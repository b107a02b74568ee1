import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { FillRange } from '@/domain/lectionary/contracts';
import { useInvalidateContent } from '@/hooks/editor/useContentItem';
import { requestFill } from '@/lib/lectionary/requests';

/** Fills a range of days. `progress` is from 0 to 1. */
export function useRangeFill() {
  const { functions } = useServices();
  const invalidateContent = useInvalidateContent();
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (range: FillRange) => requestFill(functions, range, setProgress),
    onSettled: invalidateContent,
  });
  return { mutation, progress };
}

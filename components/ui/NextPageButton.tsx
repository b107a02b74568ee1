import type { ComponentProps } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { PagedQueryResult } from '@/hooks/usePagedQuery';
import { Button } from './Button';

interface NextPageButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  query: PagedQueryResult<unknown>;
}

/** Renders nothing once `query` has its last page. */
export function NextPageButton({ query, variant = 'secondary' }: NextPageButtonProps) {
  const { t } = useLocale();
  if (!query.hasNextPage) return null;

  return (
    <Button
      variant={variant}
      label={t(query.isFetchNextPageError ? 'common.couldNotLoadRetry' : 'common.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

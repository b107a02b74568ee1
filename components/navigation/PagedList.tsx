import type { ReactNode } from 'react';

import { Button, OfflineBanner, QueryContent, SkeletonRows } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { PagedQueryResult } from '@/hooks/usePagedQuery';

import { ScreenList, type ScreenListProps } from './ScreenList';

interface PagedListProps<Item> extends Pick<
  ScreenListProps<Item>,
  'renderItem' | 'variant' | 'header'
> {
  query: PagedQueryResult<unknown>;
  /** Usually `query.data`; a grid passes its rows. */
  items: Item[] | undefined;
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A `ScreenList` with the paging and the loading, offline and error states of `usePagedQuery`. */
export function PagedList<Item extends { id: string }>({
  query,
  items = [],
  header,
  empty,
  skeleton,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useLocale();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const nextPageLabel = query.isFetchNextPageError
    ? t('common.couldNotLoadRetry')
    : t('common.showMore');
  const nextPageButton = query.hasNextPage && (
    <Button variant="secondary" label={nextPageLabel} onPress={loadNextPage} />
  );

  return (
    <ScreenList
      {...listProps}
      items={items}
      header={
        <>
          <OfflineBanner query={query} />
          {header}
        </>
      }
      empty={
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      }
      footer={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : nextPageButton}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}

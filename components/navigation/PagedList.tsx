import type { ReactNode } from 'react';

import { NextPageButton, OfflineBanner, QueryContent, SkeletonRows } from '@/components/ui';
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
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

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
      footer={
        query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : <NextPageButton query={query} />
      }
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}

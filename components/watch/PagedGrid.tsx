import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/navigation';
import { Skeleton } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { splitIntoChunks } from '@/domain/collections';
import type { PagedQueryResult } from '@/hooks/usePagedQuery';

const COLUMN_COUNT = 2;
const SKELETON_ROW_COUNT = 3;

interface PagedGridProps<Item> {
  query: PagedQueryResult<Item>;
  renderTile(item: Item): ReactElement;
  /** The shape of a tile's picture, for the skeleton. */
  aspectRatio: number;
  header?: ReactNode;
  empty: ReactNode;
}

export function PagedGrid<Item extends { id: string }>({
  query,
  renderTile,
  aspectRatio,
  ...listProps
}: PagedGridProps<Item>) {
  const rows = splitIntoChunks(query.data ?? [], COLUMN_COUNT).map((items) => ({
    id: items.map((item) => item.id).join(),
    items,
  }));

  return (
    <PagedList
      {...listProps}
      query={query}
      items={rows}
      variant="spaced"
      renderItem={({ items }) => <GridRow cells={items.map(renderTile)} />}
      skeleton={<GridSkeleton aspectRatio={aspectRatio} />}
    />
  );
}

function GridRow({ cells }: { cells: ReactNode[] }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {cells[index]}
        </View>
      ))}
    </View>
  );
}

function GridSkeleton({ aspectRatio }: { aspectRatio: number }) {
  const tile = (
    <View style={styles.skeletonTile}>
      <View style={{ aspectRatio }}>
        <Skeleton height="100%" borderRadius={radius.md} />
      </View>
      <Skeleton height={14} width="70%" />
      <Skeleton height={12} width="45%" />
    </View>
  );
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <GridRow key={index} cells={Array.from({ length: COLUMN_COUNT }, () => tile)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  skeleton: { gap: spacing.lg },
  skeletonTile: { gap: spacing.sm },
});

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/ui/ListGroup';
import { SCREEN_MARGIN, spacing } from '@/constants/layout';

import { ScreenScrollContext } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'maintainVisibleContentPosition'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  /** `grouped` draws the rows as one card; `spaced` leaves a gap between them. */
  variant?: 'grouped' | 'spaced';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** The virtualized body of a screen. */
export function ScreenList<Item extends { id: string }>({
  items,
  renderItem,
  variant = 'grouped',
  header,
  footer,
  empty,
  onRefresh,
  ...listProps
}: ScreenListProps<Item>) {
  const { onScroll, paddingBottom } = useContext(ScreenScrollContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={[styles.margins, variant === 'spaced' && index > 0 && styles.spacedRow]}>
          {variant === 'grouped' ? (
            <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item, index)}
            </ListCell>
          ) : (
            renderItem(item, index)
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.margins, styles.header]}>
          {header}
          <View>{items.length === 0 && empty}</View>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.margins, styles.footer, { paddingBottom }]}>{footer}</View>
      }
      onScroll={onScroll}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  spacedRow: { paddingTop: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});

import { Fragment, useState, type ReactElement } from 'react';

import { Button, ListGroup } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { getItemKey, type ItemReference } from '@/lib/playback/audioItem';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface ExpandableListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** Starts with a few rows, so that a long section does not hide the sections below it. */
export function ExpandableList<Item extends ItemReference>({
  items,
  renderItem,
}: ExpandableListProps<Item>) {
  const { t } = useLocale();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <ListGroup>
      {items.slice(0, rowCount).map((item) => (
        <Fragment key={getItemKey(item)}>{renderItem(item)}</Fragment>
      ))}
      {items.length > rowCount && (
        <Button
          label={t('common.showMore')}
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

import { router } from 'expo-router';

import { ListGroup, Section } from '@/components/ui';
import { useUnfinishedItems } from '@/hooks/saved/useUnfinishedItems';
import { useLocale } from '@/hooks/useLocale';
import { getItemKey } from '@/lib/playback/audioItem';

import { UnfinishedItemRow } from './UnfinishedItemRow';

const MAX_ROW_COUNT = 2;

/** The last unfinished items, for the Radio segment. The Saved segment lists them all. */
export function ContinueListening() {
  const { t } = useLocale();
  const items = useUnfinishedItems();
  if (items.length === 0) return null;

  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.setParams({ segment: 'saved' }),
  };
  return (
    <Section
      title={t('saved.continueListening')}
      action={items.length > MAX_ROW_COUNT ? seeAll : undefined}
    >
      <ListGroup>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <UnfinishedItemRow key={getItemKey(item)} item={item} />
        ))}
      </ListGroup>
    </Section>
  );
}

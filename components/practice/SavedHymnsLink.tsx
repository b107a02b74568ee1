import { router } from 'expo-router';

import { ListGroup, ListItem } from '@/components/ui';
import { useStoredValue } from '@/contexts/StorageContext';
import { useLocale } from '@/hooks/useLocale';
import { SAVED_HYMNS_STORE } from '@/lib/hymns/savedHymns';

/** Renders nothing until a hymn has been saved. */
export function SavedHymnsLink() {
  const { t } = useLocale();
  const savedCount = useStoredValue(SAVED_HYMNS_STORE, (entries) => entries.length);
  if (savedCount === 0) return null;

  return (
    <ListGroup>
      <ListItem
        icon="arrow-down-circle-outline"
        title={t('practice.offline.title')}
        subtitle={t('hymns.hymnCount', { count: savedCount })}
        onPress={() => router.push('/course/saved')}
      />
    </ListGroup>
  );
}

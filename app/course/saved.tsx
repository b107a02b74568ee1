import { router } from 'expo-router';

import { HymnRow } from '@/components/hymns/HymnRow';
import { ScreenList, StackScreen } from '@/components/navigation';
import { EmptyState, IconButton } from '@/components/ui';
import { useStoredValue } from '@/contexts/StorageContext';
import { getLocalizedTitle } from '@/domain/localization';
import { useRemoveOfflineHymn } from '@/hooks/practice/useOfflineHymn';
import { useLocale } from '@/hooks/useLocale';
import { SAVED_HYMNS_STORE } from '@/lib/hymns/savedHymns';

export default function SavedHymnsScreen() {
  const { t, language } = useLocale();
  const entries = useStoredValue(SAVED_HYMNS_STORE, (savedEntries) => savedEntries);
  const removeHymn = useRemoveOfflineHymn();

  return (
    <StackScreen title={t('practice.offline.title')}>
      <ScreenList
        items={entries}
        renderItem={(entry) => (
          <HymnRow
            entry={entry}
            action={
              <IconButton
                icon="trash-outline"
                color="textMuted"
                label={t('practice.removeItem', { name: getLocalizedTitle(entry, language) })}
                onPress={() => removeHymn(entry.id)}
              />
            }
            onPress={() =>
              router.push(entry.inCourse ? `/course/hymns/${entry.id}` : `/hymns/${entry.id}`)
            }
          />
        )}
        empty={
          <EmptyState
            icon="arrow-down-circle-outline"
            title={t('practice.offline.emptyTitle')}
            message={t('practice.offline.emptyMessage')}
            action={{ label: t('practice.backToLearn'), onPress: () => router.dismissTo('/learn') }}
          />
        }
      />
    </StackScreen>
  );
}

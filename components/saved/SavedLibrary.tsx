import { router } from 'expo-router';

import { DownloadButton } from '@/components/downloads/DownloadButton';
import { ScreenScrollView } from '@/components/navigation';
import { ItemRow } from '@/components/playback/ItemRow';
import { EmptyState, OfflineBanner } from '@/components/ui';
import { useListeningHistory } from '@/contexts/PlaybackContext';
import { useStoredValue } from '@/contexts/StorageContext';
import { useFavouriteActions } from '@/hooks/saved/useFavouriteActions';
import { useUnfinishedItems } from '@/hooks/saved/useUnfinishedItems';
import { useLocale } from '@/hooks/useLocale';
import { DOWNLOADS_STORE } from '@/lib/downloads/downloadRecords';
import { FAVOURITES_STORE } from '@/lib/saved/favourites';

import { DownloadsSection } from './DownloadsSection';
import { EditableSection } from './EditableSection';
import { UnfinishedItemRow } from './UnfinishedItemRow';

/** The Saved segment of Listen. It reads only from the phone. */
export function SavedLibrary() {
  const { t } = useLocale();
  const history = useListeningHistory();
  const { removeFavourite } = useFavouriteActions();
  const unfinishedItems = useUnfinishedItems();
  const favourites = useStoredValue(FAVOURITES_STORE, (items) => items);
  const downloads = useStoredValue(DOWNLOADS_STORE, (records) => records);

  return (
    <ScreenScrollView>
      <OfflineBanner />
      {unfinishedItems.length + favourites.length + downloads.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
          action={{
            label: t('saved.empty.action'),
            onPress: () => router.setParams({ segment: 'sermons' }),
          }}
        />
      )}
      {unfinishedItems.length > 0 && (
        <EditableSection
          title={t('saved.continueListening')}
          items={unfinishedItems}
          renderItem={(item, removeButton) => (
            <UnfinishedItemRow item={item} action={removeButton} />
          )}
          onRemove={(item) => history.removeItem(item)}
        />
      )}
      {favourites.length > 0 && (
        <EditableSection
          title={t('saved.favourites')}
          items={favourites}
          renderItem={(item, removeButton) => (
            <ItemRow item={item} action={removeButton ?? <DownloadButton item={item} />} />
          )}
          onRemove={removeFavourite}
        />
      )}
      {downloads.length > 0 && <DownloadsSection records={downloads} />}
    </ScreenScrollView>
  );
}

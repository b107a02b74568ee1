import { usePersistedStore } from '@/contexts/StorageContext';
import { useLocale } from '@/hooks/useLocale';
import { playCommitHaptic, showStorageFullToast, showToast } from '@/lib/feedback';
import { excludeItem, type AudioItem } from '@/lib/playback/audioItem';
import { FAVOURITES_STORE, MAX_FAVOURITE_COUNT } from '@/lib/saved/favourites';

export function useFavouriteActions() {
  const { t } = useLocale();
  const store = usePersistedStore(FAVOURITES_STORE);

  function updateFavourites(update: (items: AudioItem[]) => AudioItem[]) {
    playCommitHaptic();
    store.updateState(update).catch(showStorageFullToast);
  }

  return {
    addFavourite(item: AudioItem) {
      if (store.getState().length >= MAX_FAVOURITE_COUNT) showToast(t('saved.favouritesFull'));
      else updateFavourites((items) => [item, ...excludeItem(items, item)]);
    },
    removeFavourite: (item: AudioItem) => updateFavourites((items) => excludeItem(items, item)),
  };
}

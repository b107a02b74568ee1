import { IconButton } from '@/components/ui';
import { useStoredValue } from '@/contexts/StorageContext';
import { useFavouriteActions } from '@/hooks/saved/useFavouriteActions';
import { useLocale } from '@/hooks/useLocale';
import { isSameItem, type AudioItem } from '@/lib/playback/audioItem';
import { FAVOURITES_STORE } from '@/lib/saved/favourites';

export function FavouriteButton({ item }: { item: AudioItem }) {
  const { t } = useLocale();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const isFavourite = useStoredValue(FAVOURITES_STORE, (items) =>
    items.some((other) => isSameItem(other, item)),
  );

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accent' : 'text'}
      label={t(isFavourite ? 'saved.removeFavourite' : 'saved.addFavourite')}
      size={48}
      onPress={() => (isFavourite ? removeFavourite(item) : addFavourite(item))}
    />
  );
}

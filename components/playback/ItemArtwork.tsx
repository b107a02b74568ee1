import { Artwork } from '@/components/brand';
import type { DownloadItem } from '@/lib/downloads/downloadRecords';

const KIND_ICONS = {
  sermon: 'mic-outline',
  episode: 'headset-outline',
  station: 'radio-outline',
  recording: 'musical-notes-outline',
  clip: 'pulse-outline',
  hymnMap: 'map-outline',
} as const;

/** The thumbnail of an item in a row or in the mini player. */
export function ItemArtwork({ item, size = 48 }: { item: DownloadItem; size?: number }) {
  return <Artwork id={item.id} gradient={item.gradient} icon={KIND_ICONS[item.kind]} size={size} />;
}

import { Artwork } from '@/components/brand';
import type { IconName } from '@/components/ui';
import { SEASON_GRADIENTS } from '@/constants/colors';
import type { ChurchSeason } from '@/domain/calendar/churchSeason';
import type { Season } from '@/domain/hymns/schemas';

/** A season without an icon shows the cross. */
const SEASON_ICONS: Partial<Record<ChurchSeason, IconName>> = {
  annual: 'sunny-outline',
  nayrouz: 'ribbon-outline',
  nativityFast: 'hourglass-outline',
  kiahk: 'rose-outline',
  nativity: 'star-outline',
  theophany: 'water-outline',
  jonah: 'fish-outline',
  greatLent: 'flame-outline',
  palmSunday: 'leaf-outline',
  holyFifty: 'sparkles-outline',
  apostles: 'boat-outline',
  stMary: 'flower-outline',
};

export function SeasonArtwork({ season, size }: { season: Season; size: number }) {
  return (
    <Artwork
      id={season.id}
      gradient={SEASON_GRADIENTS[season.churchSeason]}
      icon={SEASON_ICONS[season.churchSeason]}
      size={size}
    />
  );
}

import { SEASON_GRADIENTS, type GradientName } from '@/constants/colors';
import type { LiturgicalDay } from '@/domain/calendar/liturgicalDay';

/** A single feast, such as the Annunciation in Lent, takes the festive colour for its day. */
export function getDayGradient({ season, tune }: LiturgicalDay): GradientName {
  return tune === 'festive' && season !== 'holyFifty' ? 'feast' : SEASON_GRADIENTS[season];
}

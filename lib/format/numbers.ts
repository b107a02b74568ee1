import { shapeDigits } from '@/domain/digits';
import type { Language } from '@/domain/fields';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatNumber(value: number, language: Language): string {
  const text = NUMBER_FORMAT.format(value);
  if (language === 'en') return text;
  return shapeDigits(text.replaceAll(',', '٬').replace('.', '٫'), language);
}

/** A playback position such as `12:30` or `1:02:03`. */
export function formatPosition(positionSec: number, language: Language): string {
  const totalSec = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  const text =
    hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
  return shapeDigits(text, language);
}

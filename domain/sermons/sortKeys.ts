import type { Language } from '../fields';
import { getLocalizedName } from '../localization';
import { foldText } from '../search/foldText';
import { SPEAKER_RANKS, type FilterEntry, type Sermon } from './schemas';

const NUMBER_WIDTH = String(Number.MAX_SAFE_INTEGER).length;

/** Pads every number in `text`, so that "part 2" sorts before "part 10". */
function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** An id that sorts the newest sermon first, so that a search needs no `orderBy`. */
export function getSermonEntryId({ id, publishedAt }: Pick<Sermon, 'id' | 'publishedAt'>): string {
  const digits = [...publishedAt.replaceAll('-', '')];
  return `${digits.map((digit) => 9 - Number(digit)).join('')}_${id}`;
}

/**
 * Orders a series by `seriesIndex`, then by date. Ordering by `seriesIndex` itself would leave out
 * the sermons that have none; this key puts them last.
 */
export function getSeriesSortKey({ id, publishedAt, seriesIndex }: Sermon): string {
  return `${padNumbers(String(seriesIndex ?? Number.MAX_SAFE_INTEGER))}_${publishedAt}_${id}`;
}

/** Orders speakers by rank and puts Bible teaching before other series, then orders by name. */
export function getFilterSortKey(entry: FilterEntry, language: Language): string {
  const groupIndex = entry.rank
    ? SPEAKER_RANKS.indexOf(entry.rank)
    : Number(!entry.isBibleTeaching);
  return `${groupIndex}_${padNumbers(foldText(getLocalizedName(entry, language)))}`;
}

import type { HymnEntry } from '@/domain/hymns/catalogue';
import { MAX_HYMN_SORT_ORDER, type Hymn } from '@/domain/hymns/schemas';
import { transliterateCoptic } from '@/domain/hymns/transliteration';
import { getIncipit } from '@/domain/hymns/verses';
import { foldText } from '@/domain/search/foldText';
import { buildSearchTokens } from '@/domain/search/searchTokens';

// A search downloads the tokens of every result, so only the opening of each text is indexed.
const INCIPIT_WORD_COUNT = 6;
const MAX_INCIPIT_LENGTH = 120;
const SORT_KEY_TITLE_LENGTH = 40;

function buildEntry({ id, seasonId, titleAr, titleEn, inCourse, textCoptic }: Hymn): HymnEntry {
  const incipit = getIncipit(textCoptic, INCIPIT_WORD_COUNT).slice(0, MAX_INCIPIT_LENGTH);
  return { id, seasonId, titleAr, titleEn, inCourse, incipit };
}

/** Sorts by `sortOrder`, then by title. Hymns without a `sortOrder` come last. */
function buildSortKey(title: string, sortOrder = MAX_HYMN_SORT_ORDER + 1): string {
  return `${String(sortOrder).padStart(5, '0')} ${foldText(title).slice(0, SORT_KEY_TITLE_LENGTH)}`;
}

export function buildListEntry(hymn: Hymn) {
  return {
    ...buildEntry(hymn),
    sortKeyAr: buildSortKey(hymn.titleAr, hymn.sortOrder),
    sortKeyEn: buildSortKey(hymn.titleEn, hymn.sortOrder),
  };
}

export function buildSearchEntry(hymn: Hymn) {
  const entry = buildEntry(hymn);
  const searchableTexts = [
    hymn.titleAr,
    hymn.titleEn,
    entry.incipit,
    transliterateCoptic(entry.incipit, 'latin').replaceAll('-', ''),
    getIncipit(hymn.textAr, INCIPIT_WORD_COUNT),
    getIncipit(hymn.textEn, INCIPIT_WORD_COUNT),
  ];
  const tokens = buildSearchTokens(searchableTexts.join(' '));
  return { ...entry, tokens: Object.fromEntries(tokens.map((token) => [token, true])) };
}

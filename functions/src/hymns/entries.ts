import { buildHymnEntry } from '@/domain/hymns/catalogue';
import { MAX_HYMN_SORT_ORDER, type Hymn } from '@/domain/hymns/schemas';
import { transliterateCoptic } from '@/domain/hymns/transliteration';
import { getIncipit } from '@/domain/hymns/verses';
import { foldText } from '@/domain/search/foldText';
import { buildTokenMap } from '@/domain/search/searchTokens';

const SORT_KEY_TITLE_LENGTH = 40;

/** Sorts by `sortOrder`, then by title. Hymns without a `sortOrder` come last. */
function buildSortKey(title: string, sortOrder = MAX_HYMN_SORT_ORDER + 1): string {
  return `${String(sortOrder).padStart(5, '0')} ${foldText(title).slice(0, SORT_KEY_TITLE_LENGTH)}`;
}

export function buildListEntry(hymn: Hymn) {
  return {
    ...buildHymnEntry(hymn),
    sortKeyAr: buildSortKey(hymn.titleAr, hymn.sortOrder),
    sortKeyEn: buildSortKey(hymn.titleEn, hymn.sortOrder),
  };
}

/** A search downloads the tokens of every result, so only the opening of each text is indexed. */
export function buildSearchEntry(hymn: Hymn) {
  const entry = buildHymnEntry(hymn);
  const searchableTexts = [
    hymn.titleAr,
    hymn.titleEn,
    entry.incipit,
    transliterateCoptic(entry.incipit, 'latin').replaceAll('-', ''),
    getIncipit(hymn.textAr),
    getIncipit(hymn.textEn),
  ];
  return { ...entry, tokens: buildTokenMap(searchableTexts) };
}

import { matchesSearchQuery } from '../search/searchTokens';
import { SERMON_FACETS, type SermonEntry, type SermonFacet } from './schemas';

/** A sermon matches when it has every query token and the given id in each facet. */
export type SermonSearch = Partial<Record<SermonFacet, string>> & { queryTokens?: string[] };

type SearchableSermon = Pick<SermonEntry, 'title' | 'titleAr' | 'titleEn' | 'speaker'>;

/** The texts by which `sermon` is found: its title and its speaker's name, in each language. */
export function listSearchableTexts({ speaker, ...sermon }: SearchableSermon) {
  return [
    sermon.title,
    sermon.titleAr,
    sermon.titleEn,
    speaker?.name,
    speaker?.nameAr,
    speaker?.nameEn,
  ];
}

/** Searches on the phone by the same rule as the query of `sermonSearchEntries`. */
export function matchesSermonSearch(sermon: SermonEntry, search: SermonSearch): boolean {
  return (
    SERMON_FACETS.every((facet) => !search[facet] || search[facet] === sermon[facet]) &&
    matchesSearchQuery(listSearchableTexts(sermon).join(' '), search.queryTokens ?? [])
  );
}

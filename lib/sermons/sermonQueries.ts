import { collection, limit, query, where, type Firestore, type Query } from 'firebase/firestore';

import { SERMON_FACETS, type SermonFacet } from '@/domain/sermons/schemas';
import type { SermonSearch } from '@/domain/sermons/search';

import { fetchCount } from '../firebase/reads';
import { buildTokenFilters } from '../search/tokenFilters';

/** A count costs one read up to this many matches, so counting stops there. */
export const MAX_SERMON_COUNT = 1000;

export function buildSermonQuery(firestore: Firestore, search: SermonSearch): Query {
  return query(
    collection(firestore, 'sermonSearchEntries'),
    ...SERMON_FACETS.flatMap((facet) => (search[facet] ? where(facet, '==', search[facet]) : [])),
    ...buildTokenFilters(search.queryTokens ?? []),
  );
}

export function fetchSermonCount(source: Query): Promise<number> {
  return fetchCount(query(source, limit(MAX_SERMON_COUNT)));
}

export interface FilterEntrySearch {
  facet: SermonFacet;
  queryTokens: string[];
  isBibleTeaching?: boolean;
}

export function buildFilterEntryQuery(firestore: Firestore, search: FilterEntrySearch): Query {
  return query(
    collection(firestore, 'sermonFilterEntries'),
    where('facet', '==', search.facet),
    ...(search.isBibleTeaching ? [where('isBibleTeaching', '==', true)] : []),
    ...buildTokenFilters(search.queryTokens),
  );
}

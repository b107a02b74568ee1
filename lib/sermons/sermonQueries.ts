import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';

import { SERMON_FACETS, type SermonFacet } from '@/domain/sermons/schemas';
import type { SermonSearch } from '@/domain/sermons/search';
import { buildTokenFilters } from '../search/tokenFilters';

export function buildSermonQuery(firestore: Firestore, search: SermonSearch): Query {
  return query(
    collection(firestore, 'sermonSearchEntries'),
    ...SERMON_FACETS.flatMap((facet) => (search[facet] ? where(facet, '==', search[facet]) : [])),
    ...buildTokenFilters(search.queryTokens ?? []),
  );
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

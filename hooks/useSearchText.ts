import { useMemo, useState } from 'react';

import { parseSearchQuery } from '@/domain/search/searchTokens';
import { useDebouncedValue } from './useDebouncedValue';

/** The text of a search field. `queryTokens` follow it when typing pauses. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const queryTokens = useMemo(() => parseSearchQuery(debouncedText), [debouncedText]);
  return { searchText, setSearchText, queryTokens };
}

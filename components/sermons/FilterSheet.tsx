import { useState } from 'react';

import { renderHighlightedText } from '@/components/search/renderHighlightedText';
import {
  Button,
  Icon,
  ListGroup,
  ListItem,
  QueryContent,
  SearchField,
  Sheet,
  Text,
} from '@/components/ui';
import { getLocalizedName } from '@/domain/localization';
import { parseSearchQuery } from '@/domain/search/searchTokens';
import type { FilterEntry, SermonFacet } from '@/domain/sermons/schemas';
import { useFilterEntries } from '@/hooks/sermons/useSermonLists';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocale } from '@/hooks/useLocale';

interface FilterSheetProps {
  facet: SermonFacet;
  /** Lists only the series that teach the Bible. */
  isBibleTeaching?: boolean;
  selectedValue?: string;
  onSelect(entry: FilterEntry): void;
  /** Adds a button that removes the selection. */
  onClear?(): void;
  onClose(): void;
}

/** Picks a speaker, topic or series. Mount it only while it is open, because it loads a page. */
export function FilterSheet({
  facet,
  isBibleTeaching,
  selectedValue,
  onSelect,
  onClear,
  onClose,
}: FilterSheetProps) {
  const { t, language } = useLocale();
  const [searchText, setSearchText] = useState('');
  const queryTokens = parseSearchQuery(useDebouncedValue(searchText));
  const query = useFilterEntries({ facet, isBibleTeaching, queryTokens });

  function renderEntry(entry: FilterEntry) {
    const isSelected = entry.value === selectedValue;
    return (
      <ListItem
        key={entry.value}
        title={renderHighlightedText(getLocalizedName(entry, language), queryTokens)}
        subtitle={entry.isBibleTeaching && !isBibleTeaching ? t('sermons.bibleTeaching.title') : ''}
        trailing={isSelected ? <Icon name="checkmark" color="accentForeground" /> : null}
        aria-selected={isSelected}
        onPress={() => onSelect(entry)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={t(`sermons.facets.${facet}.label`)}
      onClose={onClose}
      header={
        <SearchField
          label={t(`sermons.facets.${facet}.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        onClear &&
        selectedValue !== undefined && (
          <Button variant="secondary" label={t(`sermons.facets.${facet}.all`)} onPress={onClear} />
        )
      }
    >
      <QueryContent query={query}>
        {(entries) =>
          entries.length > 0 ? (
            <ListGroup>{entries.map(renderEntry)}</ListGroup>
          ) : (
            <Text variant="secondary" color="textMuted" align="center">
              {t(`sermons.facets.${facet}.empty`)}
            </Text>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t(query.isFetchNextPageError ? 'common.couldNotLoadRetry' : 'common.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}

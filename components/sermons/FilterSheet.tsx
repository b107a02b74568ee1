import { renderHighlightedText } from '@/components/search/renderHighlightedText';
import {
  Button,
  Icon,
  ListGroup,
  ListItem,
  NextPageButton,
  QueryContent,
  SearchField,
  Sheet,
  Text,
} from '@/components/ui';
import { getLocalizedName } from '@/domain/localization';
import type { FilterEntry, SermonFacet } from '@/domain/sermons/schemas';
import { useFilterEntries } from '@/hooks/sermons/useSermonLists';
import { useLocale } from '@/hooks/useLocale';
import { useSearchText } from '@/hooks/useSearchText';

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
  const { searchText, setSearchText, queryTokens } = useSearchText();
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
      <NextPageButton query={query} variant="plain" />
    </Sheet>
  );
}

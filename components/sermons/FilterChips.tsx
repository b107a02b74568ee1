import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { getLocalizedName } from '@/domain/localization';
import { SERMON_FACETS, type FilterEntry, type SermonFacet } from '@/domain/sermons/schemas';
import { useLocale } from '@/hooks/useLocale';

import { FilterSheet } from './FilterSheet';

export type SermonFilters = Partial<Record<SermonFacet, FilterEntry>>;

interface FilterChipsProps {
  filters: SermonFilters;
  onChange(filters: SermonFilters): void;
}

/** A chip and a sheet for each facet. The chips wrap, so that no active filter is out of view. */
export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t, language } = useLocale();
  const [openFacet, setOpenFacet] = useState<SermonFacet>();

  function setFilter(facet: SermonFacet, entry?: FilterEntry) {
    setOpenFacet(undefined);
    onChange({ ...filters, [facet]: entry });
  }

  function renderChip(facet: SermonFacet) {
    const facetLabel = t(`sermons.facets.${facet}.label`);
    const name = filters[facet] && getLocalizedName(filters[facet], language);
    return (
      <Chip
        key={facet}
        label={name ?? facetLabel}
        accessibilityLabel={name && `${facetLabel}: ${name}`}
        isSelected={name !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpenFacet(facet)}
      />
    );
  }

  return (
    <>
      <View style={styles.chips}>{SERMON_FACETS.map(renderChip)}</View>
      {openFacet && (
        <FilterSheet
          facet={openFacet}
          selectedValue={filters[openFacet]?.value}
          onSelect={(entry) => setFilter(openFacet, entry)}
          onClear={() => setFilter(openFacet)}
          onClose={() => setOpenFacet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

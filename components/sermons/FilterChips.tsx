import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { getLocalizedName } from '@/domain/localization';
import { SERMON_FACETS, type FilterEntry, type SermonFacet } from '@/domain/sermons/schemas';
import { useLocale } from '@/hooks/useLocale';

import { FilterSheet } from './FilterSheet';

export type SermonFilters = Partial<Record<SermonFacet, FilterEntry>>;

interface FilterChipsProps {
  filters: SermonFilters;
  onChange(filters: SermonFilters): void;
}

/** A chip and a sheet for each facet. `children` go at the end of the row. */
export function FilterChips({ filters, onChange, children }: PropsWithChildren<FilterChipsProps>) {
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
      <ChipRow>
        {SERMON_FACETS.map(renderChip)}
        <View style={styles.end}>{children}</View>
      </ChipRow>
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
  end: { flexGrow: 1, alignItems: 'flex-end' },
});

import { useState } from 'react';

import { Button } from '@/components/ui';
import { getLocalizedName } from '@/domain/localization';
import type { FilterEntry } from '@/domain/sermons/schemas';
import { useFilterEntries } from '@/hooks/sermons/useSermonLists';
import { useLocale } from '@/hooks/useLocale';

import { FilterSheet } from './FilterSheet';
import { MissingSeries } from './MissingSeries';
import { SeriesParts } from './SeriesParts';

/** The parts of the first Bible-teaching series, with a sheet of the others. */
export function BibleTeaching() {
  const { t, language } = useLocale();
  const query = useFilterEntries({ facet: 'seriesId', isBibleTeaching: true, queryTokens: [] });
  const [selectedSeries, setSelectedSeries] = useState<FilterEntry>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [firstSeries, secondSeries] = query.data ?? [];
  const series = selectedSeries ?? firstSeries;
  if (!series) {
    return (
      <MissingSeries
        query={query}
        title={t('sermons.empty.title')}
        message={t('sermons.bibleTeaching.empty')}
      />
    );
  }

  function selectSeries(entry: FilterEntry) {
    setIsSheetOpen(false);
    setSelectedSeries(entry);
  }

  return (
    <>
      <SeriesParts
        key={series.value}
        seriesId={series.value}
        name={getLocalizedName(series, language)}
        headerAction={
          secondSeries && (
            <Button
              isCompact
              variant="secondary"
              label={t('sermons.bibleTeaching.otherSeries')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && (
        <FilterSheet
          facet="seriesId"
          isBibleTeaching
          selectedValue={series.value}
          onSelect={selectSeries}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

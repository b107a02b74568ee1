import type { ReactNode } from 'react';

import { PagedList } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { useSeriesSermons } from '@/hooks/sermons/useSermonLists';
import { useLocale } from '@/hooks/useLocale';

import { SeriesHeader } from './SeriesHeader';
import { SermonRow } from './SermonRow';

interface SeriesPartsProps {
  seriesId: string;
  name: string;
  /** A button beside the one that plays the series. */
  headerAction?: ReactNode;
}

export function SeriesParts({ seriesId, name, headerAction }: SeriesPartsProps) {
  const { t } = useLocale();
  const { query, count } = useSeriesSermons(seriesId);

  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={(sermon, index) => <SermonRow sermon={sermon} partNumber={index + 1} />}
      header={
        <SeriesHeader seriesId={seriesId} name={name} sermons={query.data ?? []} count={count}>
          {headerAction}
        </SeriesHeader>
      }
      empty={
        <EmptyState
          icon="mic-outline"
          title={t('sermons.empty.title')}
          message={t('sermons.series.empty')}
        />
      }
    />
  );
}

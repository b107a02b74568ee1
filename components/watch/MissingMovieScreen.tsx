import type { UseQueryResult } from '@tanstack/react-query';

import { MissingItemScreen } from '@/components/navigation';
import { useLocale } from '@/hooks/useLocale';
import { MovieDetailSkeleton } from './MovieDetail';

export function MissingMovieScreen({ query }: { query: UseQueryResult }) {
  const { t } = useLocale();
  return (
    <MissingItemScreen
      title={t('watch.segments.movies')}
      query={query}
      skeleton={<MovieDetailSkeleton />}
      notFound={{
        icon: 'film-outline',
        title: t('watch.movieNotFound.title'),
        message: t('watch.movieNotFound.message'),
      }}
    />
  );
}

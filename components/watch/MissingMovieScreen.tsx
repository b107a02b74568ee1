import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/hooks/useLocale';

import { MissingItemScreen } from './MissingItemScreen';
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

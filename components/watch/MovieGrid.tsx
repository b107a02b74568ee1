import { useState } from 'react';

import { Chip, ChipRow, EmptyState } from '@/components/ui';
import { MOVIE_CATEGORIES, type Movie } from '@/domain/watch/schemas';
import { useLocale } from '@/hooks/useLocale';
import { useMovies } from '@/hooks/watch/useMovies';

import { MovieTile, POSTER_ASPECT_RATIO } from './MovieTile';
import { PagedGrid } from './PagedGrid';

export function MovieGrid() {
  const { t } = useLocale();
  const [category, setCategory] = useState<Movie['category']>();
  const query = useMovies(category);

  const chips = (
    <ChipRow>
      {[undefined, ...MOVIE_CATEGORIES].map((value) => (
        <Chip
          key={value ?? 'all'}
          label={value ? t(`watch.categories.${value}`) : t('watch.allCategories')}
          isSelected={value === category}
          onPress={() => setCategory(value)}
        />
      ))}
    </ChipRow>
  );
  const empty = (
    <EmptyState
      icon="film-outline"
      title={t('watch.noMovies.title')}
      message={t(category ? 'watch.noMovies.categoryMessage' : 'watch.noMovies.message')}
      action={
        category
          ? { label: t('watch.noMovies.showAll'), onPress: () => setCategory(undefined) }
          : { label: t('common.tryAgain'), onPress: query.refetch }
      }
    />
  );

  return (
    <PagedGrid
      query={query}
      aspectRatio={POSTER_ASPECT_RATIO}
      header={chips}
      renderTile={(movie) => <MovieTile movie={movie} />}
      empty={empty}
    />
  );
}

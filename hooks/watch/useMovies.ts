import { collection, query, where } from 'firebase/firestore';

import { movieSchema, type Movie } from '@/domain/watch/schemas';
import { useCachedDocument } from '@/hooks/useCachedQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** The movies of `category`, or of every category when it is `undefined`. */
export function useMovies(category: Movie['category'] | undefined) {
  return usePagedQuery({
    queryKey: ['movies', 'category', category ?? 'all'],
    itemSchema: movieSchema,
    buildQuery: (firestore) => {
      const movies = collection(firestore, 'movies');
      return category ? query(movies, where('category', '==', category)) : movies;
    },
    order: { field: 'title', direction: 'asc' },
    isSaved: true,
  });
}

export function useMovie(movieId: string) {
  return useCachedDocument('movies', movieId, movieSchema);
}

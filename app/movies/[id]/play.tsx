import { useLocalSearchParams } from 'expo-router';

import { FullScreenVideo } from '@/components/video/FullScreenVideo';
import { MissingMovieScreen } from '@/components/watch/MissingMovieScreen';
import { getLocalizedTitle } from '@/domain/localization';
import { useLocale } from '@/hooks/useLocale';
import { useMovie } from '@/hooks/watch/useMovies';

export default function MoviePlayerScreen() {
  const { language } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMovie(id);
  const movie = query.data;

  if (!movie) return <MissingMovieScreen query={query} />;
  return (
    <FullScreenVideo
      title={getLocalizedTitle(movie, language)}
      item={{ uri: movie.videoUrl, movieId: movie.id }}
    />
  );
}

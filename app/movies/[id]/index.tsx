import { useLocalSearchParams } from 'expo-router';

import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner } from '@/components/ui';
import { MissingMovieScreen } from '@/components/watch/MissingMovieScreen';
import { MovieDetail } from '@/components/watch/MovieDetail';
import { useLocale } from '@/hooks/useLocale';
import { useMovie } from '@/hooks/watch/useMovies';

export default function MovieScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMovie(id);

  if (!query.data) return <MissingMovieScreen query={query} />;
  return (
    <StackScreen title={t('watch.segments.movies')}>
      <ScreenScrollView>
        <OfflineBanner query={query} />
        <MovieDetail movie={query.data} />
      </ScreenScrollView>
    </StackScreen>
  );
}

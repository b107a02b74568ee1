import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { ProgressBar } from '@/components/ui';
import { ThemeScope } from '@/contexts/ThemeContext';
import { getLocalizedTitle } from '@/domain/localization';
import type { Movie } from '@/domain/watch/schemas';
import { useLocale } from '@/hooks/useLocale';
import { useMovieProgress } from '@/hooks/watch/useMovieProgress';
import { useOpenListedItem } from '@/hooks/watch/useOpenListedItem';

import { GridTile } from './GridTile';

export const POSTER_ASPECT_RATIO = 4 / 5;

export function MovieTile({ movie }: { movie: Movie }) {
  const { t, language, formatDuration, joinDetails } = useLocale();
  const openMovie = useOpenListedItem('movies');
  const progress = useMovieProgress(movie.id);

  return (
    <GridTile
      title={getLocalizedTitle(movie, language)}
      subtitle={joinDetails(
        t(`watch.categories.${movie.category}`),
        progress?.label ?? formatDuration(movie.durationSec),
      )}
      onPress={() => openMovie(movie)}
    >
      <Artwork id={movie.id} imageUrl={movie.posterUrl} style={styles.poster}>
        {progress && (
          <View style={styles.progress}>
            <ThemeScope name="dark">
              <ProgressBar fraction={progress.fraction} />
            </ThemeScope>
          </View>
        )}
      </Artwork>
    </GridTile>
  );
}

const styles = StyleSheet.create({
  poster: { justifyContent: 'flex-end', aspectRatio: POSTER_ASPECT_RATIO },
  progress: { padding: 10 },
});

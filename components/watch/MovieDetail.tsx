import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { Button, Card, ProgressBar, Skeleton, SkeletonText, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { usePositions } from '@/contexts/PlaybackContext';
import { getLocalizedTitle, pickTranslation } from '@/domain/localization';
import type { Movie } from '@/domain/watch/schemas';
import { useLocale } from '@/hooks/useLocale';
import { useMovieProgress } from '@/hooks/watch/useMovieProgress';

import { POSTER_ASPECT_RATIO } from './MovieTile';

export function MovieDetail({ movie }: { movie: Movie }) {
  const { t, language, formatDuration, joinDetails } = useLocale();
  const description = pickTranslation(
    { ar: movie.descriptionAr, en: movie.descriptionEn },
    language,
  );

  return (
    <>
      <Artwork id={movie.id} imageUrl={movie.posterUrl} style={styles.poster} />
      <View style={styles.titles}>
        <Text variant="headline" align="center" role="heading">
          {getLocalizedTitle(movie, language)}
        </Text>
        <Text variant="secondary" color="accentForeground" align="center">
          {joinDetails(t(`watch.categories.${movie.category}`), formatDuration(movie.durationSec))}
        </Text>
      </View>
      <MovieActions movie={movie} />
      {Boolean(description) && (
        <Card>
          <Text align="content">{description}</Text>
        </Card>
      )}
    </>
  );
}

function MovieActions({ movie: { id, durationSec } }: { movie: Movie }) {
  const { t, formatPosition } = useLocale();
  const { savePosition } = usePositions();
  const progress = useMovieProgress(id);

  function openPlayer() {
    router.navigate(`/movies/${id}/play`);
  }

  function restartMovie() {
    savePosition({ itemType: 'movie', itemId: id, positionSec: 0, durationSec });
    openPlayer();
  }

  if (!progress?.resumeSec) {
    const label = t(progress ? 'watch.watchAgain' : 'watch.play');
    return <Button icon="play" label={label} onPress={openPlayer} />;
  }
  return (
    <>
      <View style={styles.progress}>
        <View style={styles.progressBar}>
          <ProgressBar fraction={progress.fraction} />
        </View>
        <Text variant="caption" color="textMuted">
          {progress.label}
        </Text>
      </View>
      <Button
        icon="play"
        label={t('saved.resumeAt', { position: formatPosition(progress.resumeSec) })}
        onPress={openPlayer}
      />
      <Button variant="secondary" label={t('watch.restart')} onPress={restartMovie} />
    </>
  );
}

export function MovieDetailSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.poster}>
        <Skeleton height="100%" borderRadius={radius.lg} />
      </View>
      <Skeleton height={50} borderRadius={radius.md} />
      <SkeletonText lineCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    alignSelf: 'center',
    width: '60%',
    maxWidth: 280,
    aspectRatio: POSTER_ASPECT_RATIO,
    borderRadius: radius.lg,
  },
  titles: { gap: spacing.xs, paddingVertical: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
  skeleton: { gap: spacing.xxl },
});

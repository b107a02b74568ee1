import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ListGroup, ListItem, Section, Skeleton } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useStoredValue } from '@/contexts/StorageContext';
import { splitIntoChunks } from '@/domain/collections';
import { listSeasons, type SeasonIndex } from '@/domain/hymns/catalogue';
import { getLocalizedTitle } from '@/domain/localization';
import { useDueMarks } from '@/hooks/hymns/useHymnProgress';
import { useCurrentSeason } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';

import { SavedHymnsLink } from './SavedHymnsLink';
import { SeasonProgressCard } from './SeasonProgressCard';
import { SeasonTile } from './SeasonTile';

export function CourseOverview({ index }: { index: SeasonIndex }) {
  const { t, language } = useLocale();
  const seasons = listSeasons(index).filter((season) => season.courseHymnCount > 0);
  const currentSeason = useCurrentSeason(seasons);
  const dueCount = useDueMarks().length;
  const lastHymn = useStoredValue(PRACTICE_STORE, (data) =>
    data.lastHymn && index.movedHymns[data.lastHymn.id] !== null ? data.lastHymn : undefined,
  );
  const isLastHymnInSeason = lastHymn !== undefined && lastHymn.seasonId === currentSeason?.id;
  const openLastHymn = () => router.push(`/course/hymns/${lastHymn?.id}`);

  return (
    <>
      {currentSeason && (
        <SeasonProgressCard season={currentSeason} label={t('hymns.thisSeason')}>
          {isLastHymnInSeason ? (
            <Button isCompact icon="play" label={t('practice.continue')} onPress={openLastHymn} />
          ) : (
            <Button
              isCompact
              icon="musical-notes"
              label={t('practice.chooseHymn')}
              onPress={() => router.push(`/course/seasons/${currentSeason.id}`)}
            />
          )}
        </SeasonProgressCard>
      )}
      {lastHymn && !isLastHymnInSeason && (
        <ListGroup>
          <ListItem
            icon="play"
            title={t('practice.continue')}
            subtitle={getLocalizedTitle(lastHymn, language)}
            onPress={openLastHymn}
          />
        </ListGroup>
      )}
      {dueCount > 0 && (
        <ListGroup>
          <ListItem
            icon="refresh-outline"
            title={t('practice.review.dueCount', { count: dueCount })}
            subtitle={t('practice.review.invitation')}
            onPress={() => router.push('/course/review')}
          />
        </ListGroup>
      )}
      <SavedHymnsLink />
      {seasons.length > 0 ? (
        <Section title={t('practice.seasons')}>
          {splitIntoChunks(seasons, 2).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((season) => (
                <SeasonTile key={season.id} season={season} />
              ))}
            </View>
          ))}
        </Section>
      ) : (
        <EmptyState
          icon="school-outline"
          title={t('practice.empty.title')}
          message={t('practice.empty.message')}
          action={{
            label: t('hymns.notFound.action'),
            onPress: () => router.navigate('/listen?segment=hymns'),
          }}
        />
      )}
    </>
  );
}

export function CourseSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={136} borderRadius={radius.lg} />
      {Array.from({ length: 6 }, (_, index) => (
        <Skeleton key={index} width="48%" height={124} borderRadius={radius.lg} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});

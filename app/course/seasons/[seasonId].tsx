import { router, useLocalSearchParams } from 'expo-router';

import { HymnRow } from '@/components/hymns/HymnRow';
import { SeasonHymnList } from '@/components/hymns/SeasonHymnList';
import { StackScreen } from '@/components/navigation';
import { MemorisedButton } from '@/components/practice/MemorisedButton';
import { SeasonProgressCard } from '@/components/practice/SeasonProgressCard';
import { Text } from '@/components/ui';
import { useSeason } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';

export default function CourseSeasonScreen() {
  const { t } = useLocale();
  const { seasonId } = useLocalSearchParams<{ seasonId: string }>();
  const season = useSeason(seasonId);

  return (
    <StackScreen title={t('practice.course')}>
      <SeasonHymnList
        seasonId={seasonId}
        scope="course"
        header={
          season && (
            <SeasonProgressCard season={season}>
              <Text variant="secondary" color="textMuted">
                {t('practice.seasonHint')}
              </Text>
            </SeasonProgressCard>
          )
        }
        renderItem={(entry) => (
          <HymnRow
            entry={entry}
            action={<MemorisedButton hymn={entry} />}
            onPress={() => router.push(`/course/hymns/${entry.id}`)}
          />
        )}
      />
    </StackScreen>
  );
}

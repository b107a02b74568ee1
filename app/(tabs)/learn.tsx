import { ScreenScrollView, TabScreen } from '@/components/navigation';
import { CourseOverview, CourseSkeleton } from '@/components/practice/CourseOverview';
import { SavedHymnsLink } from '@/components/practice/SavedHymnsLink';
import { OfflineBanner, QueryContent } from '@/components/ui';
import { useSeasonIndex } from '@/hooks/hymns/useSeasons';
import { useLocale } from '@/hooks/useLocale';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

export default function LearnScreen() {
  const { t } = useLocale();
  const query = useSeasonIndex();

  return (
    <TabScreen title={t('navigation.tabs.learn')}>
      <ScreenScrollView onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        {!query.data && <SavedHymnsLink />}
        <QueryContent query={query} skeleton={<CourseSkeleton />}>
          {(index) => <CourseOverview index={index} />}
        </QueryContent>
      </ScreenScrollView>
    </TabScreen>
  );
}

import { router } from 'expo-router';

import { Artwork } from '@/components/brand';
import { PagedList } from '@/components/navigation';
import { EmptyState, ListItem } from '@/components/ui';
import { useReportQueue } from '@/hooks/reports/useReportQueue';
import { useLocale } from '@/hooks/useLocale';
import { MEDIA_ICONS } from '../mediaIcons';

export function ReportQueue() {
  const { t, formatTimeAgo, joinDetails } = useLocale();
  const query = useReportQueue();

  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={(report) => (
        <ListItem
          leading={<Artwork id={report.id} size={52} icon={MEDIA_ICONS[report.mediaType]} />}
          title={report.title}
          titleLineCount={2}
          subtitle={joinDetails(
            t(`reports.mediaTypes.${report.mediaType}`),
            formatTimeAgo(report.createdAt),
          )}
          onPress={() => router.push(`/editor/reports/${report.id}`)}
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('reports.queue.empty.title')}
          message={t('reports.queue.empty.message')}
          action={{ label: t('common.checkAgain'), onPress: query.refetch }}
        />
      }
    />
  );
}

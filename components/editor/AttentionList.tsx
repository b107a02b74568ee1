import { router } from 'expo-router';

import { ListGroup, ListItem, QueryContent, SkeletonRows, type IconName } from '@/components/ui';
import { getLocalizedName } from '@/domain/localization';
import { useFailingFeeds } from '@/hooks/editor/useFeeds';
import { useDailyGaps } from '@/hooks/lectionary/useDailyGaps';
import { useDeadStreams } from '@/hooks/radio/useDeadStreams';
import { useLocale } from '@/hooks/useLocale';

/** As far ahead as phones save the daily pages. */
const CHECKED_DAY_COUNT = 14;

interface AttentionItem {
  icon: IconName;
  title: string;
  subtitle: string;
  path: string;
}

export function AttentionList() {
  const { t, language, formatDate, formatTimeAgo } = useLocale();
  const gaps = useDailyGaps(CHECKED_DAY_COUNT);
  const feeds = useFailingFeeds();
  const streams = useDeadStreams();

  function describeDates(
    titleKey: 'emptyDays' | 'daysWithoutContemplation' | 'missingPassages',
    dates: string[] = [],
  ): AttentionItem[] {
    const [firstDate] = dates;
    if (!firstDate) return [];
    const isLectionaryGap = titleKey !== 'daysWithoutContemplation';
    return [
      {
        icon: isLectionaryGap ? 'book-outline' : 'calendar-outline',
        title: t(`editor.attention.${titleKey}`, { count: dates.length }),
        subtitle: t('editor.attention.firstDay', { date: formatDate(firstDate, 'weekdayAndDate') }),
        path: isLectionaryGap ? '/editor/readings' : '/editor/content/dailyEntries',
      },
    ];
  }

  const items: AttentionItem[] = [
    ...describeDates('emptyDays', gaps.data?.datesWithoutReadings),
    ...describeDates(
      'missingPassages',
      gaps.data?.missingPassages.map(({ date }) => date),
    ),
    ...describeDates('daysWithoutContemplation', gaps.data?.datesWithoutContemplation),
    ...(feeds.data ?? []).map(({ id, name, lastError = 'unreachable' }) => ({
      icon: 'logo-rss' as const,
      title: t('editor.attention.failingFeed', { name }),
      subtitle: t(`editor.feeds.errors.${lastError}`),
      path: `/editor/content/feeds/${id}`,
    })),
    ...(streams.data ?? []).map((check) => ({
      icon: 'unlink-outline' as const,
      title: t('editor.attention.deadStream', { name: getLocalizedName(check, language) }),
      subtitle: t('editor.checkedAgo', { time: formatTimeAgo(check.checkedAt) }),
      path: `/editor/content/${check.contentType}/${check.itemId}`,
    })),
  ];

  // "Everything is in order" is true only when all three checks have answered.
  const unansweredQuery = [gaps, feeds, streams].find((query) => query.data === undefined);

  return (
    <QueryContent<unknown> query={unansweredQuery ?? gaps} skeleton={<SkeletonRows rowCount={2} />}>
      {() => (
        <ListGroup>
          {items.map(({ path, ...item }) => (
            <ListItem key={path + item.title} {...item} onPress={() => router.push(path)} />
          ))}
          {items.length === 0 && (
            <ListItem
              icon="checkmark-outline"
              title={t('editor.attention.none')}
              subtitle={t('editor.attention.noneHint')}
            />
          )}
        </ListGroup>
      )}
    </QueryContent>
  );
}

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, CardLabel, Icon, QueryContent, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { Headline } from '@/domain/news/schemas';
import { useLatestHeadlines } from '@/hooks/news/useLatestHeadlines';
import { useLocale } from '@/hooks/useLocale';

import { HeadlineRow, HeadlineSkeleton } from './HeadlineRow';

function openNews() {
  router.push('/news');
}

export function NewsTile() {
  const { t, joinDetails } = useLocale();
  const query = useLatestHeadlines();

  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={joinDetails(t('news.title'), t('common.seeAll'))}
        onPress={openNews}
        style={styles.header}
      >
        <View style={styles.label}>
          <CardLabel label={t('news.title')} />
        </View>
        <Text variant="caption" color="textMuted">
          {t('common.seeAll')}
        </Text>
        <Icon name="chevron-forward" size={14} color="textMuted" />
      </Touchable>
      <QueryContent
        query={query}
        skeleton={<HeadlineSkeleton isFeatured />}
        unavailable={<TileMessage message={t('news.unavailable')} />}
      >
        {(headlines) => <TileHeadlines headlines={headlines} />}
      </QueryContent>
    </Card>
  );
}

function TileHeadlines({ headlines: [first, second] }: { headlines: Headline[] }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  if (!first) return <TileMessage message={t('news.empty.message')} />;

  return (
    <>
      <HeadlineRow headline={first} isFeatured />
      {second && (
        <>
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
          <HeadlineRow headline={second} />
        </>
      )}
    </>
  );
}

function TileMessage({ message }: { message: string }) {
  return (
    <Touchable onPress={openNews} style={styles.message}>
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, padding: 0 },
  // The header's touch target overlaps the top padding of the row below it.
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
  divider: { height: 1, marginHorizontal: spacing.lg },
  message: { padding: spacing.lg },
});

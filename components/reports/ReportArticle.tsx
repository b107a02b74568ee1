import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

interface ReportArticleProps {
  report: { title: string; body?: string; place: string; reporterName?: string };
  date: Date;
  media: ReactNode;
}

export function ReportArticle({ report, date, media }: ReportArticleProps) {
  const { formatTimeAgo } = useLocale();
  return (
    <>
      {media}
      <Text variant="headline" align="content" role="heading" selectable>
        {report.title}
      </Text>
      <View style={styles.tags}>
        {report.place !== '' && <Tag icon="location-outline" label={report.place} />}
        {report.reporterName !== undefined && (
          <Tag icon="person-outline" label={report.reporterName} />
        )}
        <Tag icon="time-outline" color="textMuted" label={formatTimeAgo(date)} />
      </View>
      {Boolean(report.body) && (
        <Text variant="reading" align="content" isResizable selectable>
          {report.body}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

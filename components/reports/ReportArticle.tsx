import type { ReactNode } from 'react';

import { Tag, TagRow, Text } from '@/components/ui';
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
      <TagRow>
        {report.place !== '' && <Tag icon="location-outline" label={report.place} />}
        {report.reporterName !== undefined && (
          <Tag icon="person-outline" label={report.reporterName} />
        )}
        <Tag icon="time-outline" color="textMuted" label={formatTimeAgo(date)} />
      </TagRow>
      {Boolean(report.body) && (
        <Text variant="reading" align="content" isResizable selectable>
          {report.body}
        </Text>
      )}
    </>
  );
}

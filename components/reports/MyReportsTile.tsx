import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, CardLabel, QueryContent, SkeletonText, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { getReportState } from '@/domain/reports/schemas';
import { useMyReports } from '@/hooks/reports/useMyReports';
import { useLocale } from '@/hooks/useLocale';

import { DraftStatusLabel, StatusLabel } from './StatusLabel';

function TileTitle({ title }: { title: string }) {
  return (
    <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
      {title}
    </Text>
  );
}

function LatestReport() {
  const { t } = useLocale();
  const { status, userId } = useSession();
  const { drafts, reports, reportsQuery } = useMyReports(userId, 1);
  const [draft] = drafts;
  const [report] = reports;

  if (draft) {
    return (
      <>
        <TileTitle title={draft.title.trim() || t('reports.mine.untitled')} />
        <DraftStatusLabel draft={draft} />
      </>
    );
  }
  if (report) {
    return (
      <>
        <TileTitle title={report.title} />
        <StatusLabel status={getReportState(report)} />
      </>
    );
  }

  const hint = (
    <Text variant="secondary" color="textMuted">
      {t('reports.mine.tileHint')}
    </Text>
  );
  if (status === 'guest') return hint;
  return (
    <QueryContent query={reportsQuery} skeleton={<SkeletonText lineCount={3} />} unavailable={hint}>
      {() => hint}
    </QueryContent>
  );
}

export function MyReportsTile() {
  const { t } = useLocale();
  return (
    <Card onPress={() => router.push('/reports/mine')} style={styles.tile}>
      <CardLabel label={t('reports.mine.title')} />
      <LatestReport />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  title: { flexGrow: 1 },
});

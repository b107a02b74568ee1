import { MissingPassages } from '@/components/lectionary/MissingPassages';
import { RangeFillForm } from '@/components/lectionary/RangeFillForm';
import { SourceList } from '@/components/lectionary/SourceList';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner, QueryContent, Section, SkeletonRows, Text } from '@/components/ui';
import { LECTIONARY_FILE_TYPES } from '@/domain/lectionary/sources';
import { useDailyGaps } from '@/hooks/lectionary/useDailyGaps';
import { useImportedRowCounts } from '@/hooks/lectionary/useImportedRowCounts';
import { useLocale } from '@/hooks/useLocale';

const CHECKED_DAY_COUNT = 366;

export default function LectionaryScreen() {
  const { t } = useLocale();
  const rowCountsQuery = useImportedRowCounts();
  const gapsQuery = useDailyGaps(CHECKED_DAY_COUNT);

  return (
    <StackScreen title={t('lectionary.title')}>
      <ScreenScrollView
        onRefresh={() => Promise.all([rowCountsQuery.refetch(), gapsQuery.refetch()])}
      >
        <OfflineBanner query={rowCountsQuery} />
        <Section title={t('lectionary.filesTitle')}>
          <Text variant="secondary" color="textMuted">
            {t('lectionary.filesDescription')}
          </Text>
          <QueryContent
            query={rowCountsQuery}
            skeleton={<SkeletonRows rowCount={LECTIONARY_FILE_TYPES.length} />}
          >
            {(rowCounts) => <SourceList rowCounts={rowCounts} />}
          </QueryContent>
        </Section>
        {Boolean(rowCountsQuery.data?.lectionary) && <RangeFillForm />}
        <MissingPassages passages={gapsQuery.data?.missingPassages ?? []} />
      </ScreenScrollView>
    </StackScreen>
  );
}

import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/navigation';
import { Banner, Card, CardLabel, ListItem, Section, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { CheckedFile } from '@/hooks/imports/useCsvImport';
import { useLocale } from '@/hooks/useLocale';

const MAX_LISTED_NAME_COUNT = 40;

/** What a file will change, or has changed, with every refused row and its reason. */
export function ImportSummary({ fileName, file, result, isImported }: CheckedFile) {
  const { t, formatNumber, joinDetails } = useLocale();
  const counts = [
    { outcome: 'new', count: result.newRowNumbers.length },
    { outcome: 'changed', count: result.changedRowNumbers.length },
    { outcome: 'unchanged', count: result.unchangedCount },
    { outcome: 'refused', count: result.refusals.length },
  ] as const;
  const listedNames = result.addedNames.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);

  const header = (
    <>
      <Banner
        icon={isImported ? 'checkmark-circle-outline' : 'document-text-outline'}
        title={isImported ? t('imports.finished') : t('imports.checked')}
        message={fileName}
      />
      <View style={styles.counts}>
        {counts.map(({ outcome, count }) => (
          <Card key={outcome} style={styles.count}>
            <View
              accessible
              aria-label={`${t(`imports.counts.${outcome}`)}: ${formatNumber(count)}`}
            >
              <Text
                variant="headline"
                color={outcome === 'refused' && count > 0 ? 'danger' : 'accentForeground'}
              >
                {formatNumber(count)}
              </Text>
              <Text variant="secondary">{t(`imports.counts.${outcome}`)}</Text>
            </View>
          </Card>
        ))}
      </View>
      {listedNames.length > 0 && (
        <Card>
          <CardLabel label={t('imports.addedNames', { total: result.addedNames.length })} />
          <Text variant="secondary" color="textMuted" numberOfLines={6}>
            {joinDetails(...listedNames)}
          </Text>
        </Card>
      )}
      {file.ignoredHeaders.length > 0 && (
        <Card>
          <CardLabel label={t('imports.ignoredHeaders')} />
          <Text variant="secondary" color="textMuted">
            {joinDetails(...file.ignoredHeaders)}
          </Text>
        </Card>
      )}
      {result.refusals.length > 0 && <Section title={t('imports.refusedRows')} />}
    </>
  );

  return (
    <ScreenList
      header={header}
      items={result.refusals.map((refusal) => ({ ...refusal, id: String(refusal.rowNumber) }))}
      renderItem={({ rowNumber, field, reason, value }) => (
        <ListItem
          title={joinDetails(t('imports.row', { rowNumber }), field)}
          subtitle={t(`content.refusals.${reason}`, { value })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1, flexBasis: '40%' },
});

import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { Card, CardLabel, OfflineBanner, Tag, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { FILE_FORMATS } from '@/domain/lectionary/fileFormats';
import type { LectionaryFileType } from '@/domain/lectionary/sources';
import { useLocale } from '@/hooks/useLocale';

/** What a file holds, its columns, and what importing it again does. */
export function FileDescription({ fileType }: { fileType: LectionaryFileType }) {
  const { t } = useLocale();
  return (
    <ScreenScrollView>
      <OfflineBanner />
      <Card>
        <CardLabel label={t('lectionary.aboutFile')} />
        <Text>{t(`lectionary.files.${fileType}.description`)}</Text>
        <Text variant="secondary" color="textMuted">
          {t('lectionary.acceptedFiles')}
        </Text>
      </Card>
      <Card>
        <CardLabel label={t('imports.requiredColumns')} />
        <View style={styles.columnNames}>
          {FILE_FORMATS[fileType].columnNames.map((name) => (
            <Tag key={name} label={name} />
          ))}
        </View>
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  columnNames: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

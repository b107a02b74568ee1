import { ScreenScrollView } from '@/components/navigation';
import { Card, CardLabel, OfflineBanner, Tag, TagRow, Text } from '@/components/ui';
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
        <TagRow>
          {FILE_FORMATS[fileType].columnNames.map((name) => (
            <Tag key={name} label={name} />
          ))}
        </TagRow>
      </Card>
    </ScreenScrollView>
  );
}

import { router } from 'expo-router';

import { IconBadge, ListGroup, ListItem } from '@/components/ui';
import { LECTIONARY_FILE_TYPES } from '@/domain/lectionary/sources';
import { useLocale } from '@/hooks/useLocale';

/** The files that the readings come from. `rowCounts` holds the imported rows of each. */
export function SourceList({ rowCounts }: { rowCounts: Record<string, number> }) {
  const { t } = useLocale();
  return (
    <ListGroup>
      {LECTIONARY_FILE_TYPES.map((fileType) => {
        const count = rowCounts[fileType];
        return (
          <ListItem
            key={fileType}
            leading={
              count ? (
                <IconBadge name="checkmark" color="success" />
              ) : (
                <IconBadge name="cloud-upload-outline" />
              )
            }
            title={t(`lectionary.files.${fileType}.title`)}
            subtitle={count ? t('lectionary.importedRows', { count }) : t('lectionary.notImported')}
            onPress={() =>
              router.push({ pathname: '/editor/readings-import', params: { fileType } })
            }
          />
        );
      })}
    </ListGroup>
  );
}

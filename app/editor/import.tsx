import { router, useLocalSearchParams } from 'expo-router';

import { ImportActions } from '@/components/imports/ImportActions';
import { ImportSources } from '@/components/imports/ImportSources';
import { ImportSummary } from '@/components/imports/ImportSummary';
import { ScreenFooter, StackScreen } from '@/components/navigation';
import { contentTypeSchema } from '@/domain/content/contentTypes';
import { useCatalogueImport } from '@/hooks/imports/useCatalogueImport';
import { useLocale } from '@/hooks/useLocale';

export default function ImportScreen() {
  const { t } = useLocale();
  const contentType = contentTypeSchema.catch('sermons').parse(useLocalSearchParams().contentType);
  const csvImport = useCatalogueImport(contentType);

  return (
    <StackScreen
      title={t('imports.title')}
      footer={
        <ScreenFooter>
          <ImportActions {...csvImport} />
        </ScreenFooter>
      }
    >
      {csvImport.checkedFile ? (
        <ImportSummary {...csvImport.checkedFile} />
      ) : (
        <ImportSources
          contentType={contentType}
          onChangeContentType={(value) => router.setParams({ contentType: value })}
        />
      )}
    </StackScreen>
  );
}

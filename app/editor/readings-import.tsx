import { ImportActions } from '@/components/imports/ImportActions';
import { ImportSummary } from '@/components/imports/ImportSummary';
import { FileDescription } from '@/components/lectionary/FileDescription';
import { ScreenFooter, StackScreen } from '@/components/navigation';
import { LECTIONARY_FILE_TYPES } from '@/domain/lectionary/sources';
import { useLectionaryImport } from '@/hooks/lectionary/useLectionaryImport';
import { useLocale } from '@/hooks/useLocale';
import { useRouteChoice } from '@/hooks/useRouteChoice';

export default function LectionaryImportScreen() {
  const { t } = useLocale();
  const [fileType] = useRouteChoice('fileType', LECTIONARY_FILE_TYPES);
  const csvImport = useLectionaryImport(fileType);

  const footer = (
    <ScreenFooter>
      <ImportActions {...csvImport} />
    </ScreenFooter>
  );
  return (
    <StackScreen title={t(`lectionary.files.${fileType}.title`)} footer={footer}>
      {csvImport.checkedFile ? (
        <ImportSummary {...csvImport.checkedFile} />
      ) : (
        <FileDescription fileType={fileType} />
      )}
    </StackScreen>
  );
}

import { useKeepAwake } from 'expo-keep-awake';

import { Button, FormError, ProgressBar, Text } from '@/components/ui';
import type { ParsedFile, useCsvImport } from '@/hooks/imports/useCsvImport';
import { useLocale } from '@/hooks/useLocale';
import { describeImportError } from '@/lib/imports/describeImportError';

function Hint({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {text}
    </Text>
  );
}

function ImportProgress({ label, fraction }: { label: string; fraction: number }) {
  // A locked phone stops sending batches.
  useKeepAwake();
  return (
    <>
      <ProgressBar fraction={fraction} label={label} />
      <Button label={label} isBusy onPress={() => {}} />
    </>
  );
}

/** The main button of each step of an import. */
export function ImportActions<File extends ParsedFile>({
  checkedFile,
  progress,
  checkMutation,
  importMutation,
  clearFile,
}: ReturnType<typeof useCsvImport<File>>) {
  const { t } = useLocale();

  if (checkMutation.isPending)
    return <ImportProgress label={t('imports.checking')} fraction={progress} />;
  if (importMutation.isPending)
    return <ImportProgress label={t('imports.importing')} fraction={progress} />;

  if (!checkedFile) {
    return (
      <>
        {checkMutation.error ? (
          <FormError message={describeImportError(checkMutation.error)} />
        ) : (
          <Hint text={t('imports.checkFirst')} />
        )}
        <Button
          icon="document-attach-outline"
          label={t('imports.chooseFile')}
          onPress={() => checkMutation.mutate()}
        />
      </>
    );
  }

  const { result, isImported } = checkedFile;
  const count = result.newRowNumbers.length + result.changedRowNumbers.length;
  return (
    <>
      <FormError message={importMutation.error && describeImportError(importMutation.error)} />
      {importMutation.isError && <Hint text={t('imports.interrupted')} />}
      {!isImported && count === 0 && <Hint text={t('imports.nothingToImport')} />}
      {!isImported && count > 0 && (
        <Button
          label={t('imports.confirm', { count })}
          onPress={() => importMutation.mutate(checkedFile)}
        />
      )}
      <Button variant="secondary" label={t('imports.chooseAnotherFile')} onPress={clearFile} />
    </>
  );
}

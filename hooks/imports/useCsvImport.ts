import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ImportResult } from '@/domain/imports/contract';
import { useInvalidateContent } from '@/hooks/editor/useContentItem';
import { pickCsvFile } from '@/lib/imports/pickCsvFile';

export interface ParsedFile {
  ignoredHeaders: string[];
}

/** How one kind of file is read and sent to the server. */
interface Importer<File> {
  parseFile(bytes: Uint8Array): File;
  sendFile(
    file: File,
    isDryRun: boolean,
    onProgress: (fraction: number) => void,
  ): Promise<ImportResult>;
  selectPendingRows(file: File, dryRun: ImportResult): File;
}

export interface CheckedFile<File = ParsedFile> {
  fileName: string;
  file: File;
  result: ImportResult;
  isImported: boolean;
}

/** Picks a file, checks it with a dry run, and imports it when the editor confirms. */
export function useCsvImport<File extends ParsedFile>(importer: Importer<File>) {
  const invalidateContent = useInvalidateContent();
  const [checkedFile, setCheckedFile] = useState<CheckedFile<File>>();
  const [progress, setProgress] = useState(0);

  function sendFile(file: File, isDryRun: boolean) {
    setProgress(0);
    return importer.sendFile(file, isDryRun, setProgress);
  }

  const importMutation = useMutation({
    mutationFn: async (checked: CheckedFile<File>) => {
      const imported = await sendFile(
        importer.selectPendingRows(checked.file, checked.result),
        false,
      );
      const refusals = [...checked.result.refusals, ...imported.refusals];
      const unchangedCount = checked.result.unchangedCount + imported.unchangedCount;
      setCheckedFile({
        ...checked,
        result: { ...imported, refusals, unchangedCount },
        isImported: true,
      });
    },
    onSettled: invalidateContent,
  });

  const checkMutation = useMutation({
    mutationFn: async () => {
      const picked = await pickCsvFile();
      if (!picked) return;
      const file = importer.parseFile(picked.bytes);
      setCheckedFile({
        fileName: picked.name,
        file,
        result: await sendFile(file, true),
        isImported: false,
      });
    },
  });

  function clearFile() {
    setCheckedFile(undefined);
    importMutation.reset();
  }

  return { checkedFile, progress, checkMutation, importMutation, clearFile };
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ContentType } from '@/domain/content/contentTypes';
import { importRowsCallable, type ImportResult } from '@/domain/imports/contract';
import { parseImportFile, type ImportFile } from '@/domain/imports/parseImportFile';
import { runImport, selectPendingRows } from '@/domain/imports/runImport';
import { callFunction } from '@/lib/firebase/callFunction';
import { pickCsvFile } from '@/lib/imports/pickCsvFile';

const BATCH_TIMEOUT_MS = 60_000;

export interface CheckedFile {
  fileName: string;
  file: ImportFile;
  result: ImportResult;
  isImported: boolean;
}

/** Picks a file, checks it with a dry run, and imports it when the editor confirms. */
export function useCsvImport() {
  const { functions } = useServices();
  const queryClient = useQueryClient();
  const [checkedFile, setCheckedFile] = useState<CheckedFile>();
  const [progress, setProgress] = useState(0);

  function sendFile(file: ImportFile, isDryRun: boolean) {
    setProgress(0);
    return runImport(file, {
      isDryRun,
      sendBatch: (request) =>
        callFunction(functions, importRowsCallable, request, BATCH_TIMEOUT_MS),
      onProgress: (sentRowCount, rowCount) => setProgress(sentRowCount / rowCount),
    });
  }

  const importMutation = useMutation({
    mutationFn: async (checked: CheckedFile) => {
      const imported = await sendFile(selectPendingRows(checked.file, checked.result), false);
      const refusals = [...checked.result.refusals, ...imported.refusals];
      const unchangedCount = checked.result.unchangedCount + imported.unchangedCount;
      setCheckedFile({
        ...checked,
        result: { ...imported, refusals, unchangedCount },
        isImported: true,
      });
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  const checkMutation = useMutation({
    mutationFn: async (contentType: ContentType) => {
      const picked = await pickCsvFile();
      if (!picked) return;
      const file = parseImportFile(contentType, picked.bytes);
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

import { useServices } from '@/contexts/ServicesContext';
import type { ContentType } from '@/domain/content/contentTypes';
import { importRowsContract } from '@/domain/imports/contract';
import { parseImportFile } from '@/domain/imports/parseImportFile';
import { runImport, selectPendingRows } from '@/domain/imports/runImport';
import { BATCH_TIMEOUT_MS, callFunction } from '@/lib/firebase/callFunction';
import { useCsvImport } from './useCsvImport';

export function useCatalogueImport(contentType: ContentType) {
  const { functions } = useServices();
  return useCsvImport({
    parseFile: (bytes) => parseImportFile(contentType, bytes),
    sendFile: (file, isDryRun, onProgress) =>
      runImport(file, {
        isDryRun,
        sendBatch: (request) =>
          callFunction(functions, importRowsContract, request, BATCH_TIMEOUT_MS),
        onProgress: (sentRowCount, rowCount) => onProgress(sentRowCount / rowCount),
      }),
    selectPendingRows,
  });
}

import { useServices } from '@/contexts/ServicesContext';
import { selectPendingDocuments } from '@/domain/lectionary/batches';
import { parseLectionaryFile } from '@/domain/lectionary/parseLectionaryFile';
import type { LectionaryFileType } from '@/domain/lectionary/sources';
import { useCsvImport } from '@/hooks/imports/useCsvImport';
import { sendLectionaryFile } from '@/lib/lectionary/requests';

export function useLectionaryImport(fileType: LectionaryFileType) {
  const { functions } = useServices();
  return useCsvImport({
    parseFile: (bytes) => parseLectionaryFile(fileType, bytes),
    sendFile: sendLectionaryFile.bind(null, functions),
    selectPendingRows: selectPendingDocuments,
  });
}

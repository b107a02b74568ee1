import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { assertFileSize } from '@/domain/csv/csvFileError';

/** Resolves to `undefined` when the user cancels. Throws `CsvFileError` for an oversized file. */
export async function pickCsvFile(): Promise<{ name: string; bytes: Uint8Array } | undefined> {
  // Android providers report CSV under many media types, so the picker is not filtered.
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (!asset) return undefined;

  const file = asset.file ?? new File(asset.uri);
  assertFileSize(file.size);
  return {
    name: asset.name,
    bytes: new Uint8Array(await file.arrayBuffer()),
  };
}

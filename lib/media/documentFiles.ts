import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** `fileName` is relative to the document directory, whose path changes when iOS updates the app. */
export function getDocumentFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** Moves a file out of the cache, which the system may purge. Resolves to its new `fileName`. */
export async function moveToDocuments(
  uri: string,
  directoryName: string,
  extension: string,
): Promise<string> {
  new Directory(Paths.document, directoryName).create({ intermediates: true, idempotent: true });
  const fileName = `${directoryName}/${randomUUID()}.${extension}`;
  await new File(uri).move(getDocumentFile(fileName));
  return fileName;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

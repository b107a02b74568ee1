import { Gunzip } from 'fflate';

import { assertFileSize } from './csvFileError';

const CHUNK_BYTES = 16_384;

/** The bytes of a `.csv` file, or the decompressed bytes of a `.csv.gz` file. */
export function unpackCsvFile(fileName: string, bytes: Uint8Array): Uint8Array {
  if (!fileName.toLowerCase().endsWith('.gz')) return bytes;

  // Decompressing in chunks refuses an oversized file before it fills the memory.
  const chunks: { offset: number; data: Uint8Array }[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((data) => {
    chunks.push({ offset: byteCount, data });
    byteCount += data.length;
    assertFileSize(byteCount);
  });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    gunzip.push(bytes.subarray(start, start + CHUNK_BYTES), start + CHUNK_BYTES >= bytes.length);
  }

  const output = new Uint8Array(byteCount);
  for (const { offset, data } of chunks) output.set(data, offset);
  return output;
}

import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';

import { assertFileSize, MAX_FILE_BYTES } from '@/domain/csv/csvFileError';
import { parseImportFile } from '@/domain/imports/parseImportFile';
import { LECTIONARY_FILE_TYPES } from '@/domain/lectionary/sources';
import { getAdminClients } from '@/functions/src/serverContext';

import { assertProjectIsSet, parseContentType, runScript } from './command';
import { importCatalogueFile } from './importCatalogue';
import { importLectionaryFile } from './importLectionary';

const USAGE = 'Usage: npm run import:content -- CONTENT_TYPE CSV_PATH [--dry-run]';

async function readCsvFile(csvPath: string): Promise<Uint8Array> {
  assertFileSize((await stat(csvPath)).size);
  const bytes = await readFile(csvPath);
  return csvPath.endsWith('.gz') ? gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES }) : bytes;
}

void runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [typeName, csvPath] = positionals;
  if (!typeName || !csvPath) throw new Error(USAGE);
  assertProjectIsSet();

  const bytes = await readCsvFile(csvPath);
  const acceptedMediaOrigins = process.env.ACCEPTED_MEDIA_ORIGINS?.split(',') ?? [];
  const context = { ...getAdminClients(), acceptedMediaOrigins };
  const isDryRun = values['dry-run'];
  const lectionaryFileType = LECTIONARY_FILE_TYPES.find((fileType) => fileType === typeName);
  const { refusedCount } = lectionaryFileType
    ? await importLectionaryFile(context, lectionaryFileType, bytes, isDryRun)
    : await importCatalogueFile(
        context,
        parseImportFile(parseContentType(typeName), bytes),
        isDryRun,
      );
  return refusedCount > 0 ? 1 : 0;
});

import { writeFile } from 'node:fs/promises';

import { exportContent } from '@/functions/src/content/exportContent';
import { getAdminClients } from '@/functions/src/serverContext';

import { assertProjectIsSet, parseContentType, runScript } from './command';

void runScript(async () => {
  const [typeName, csvPath] = process.argv.slice(2);
  if (!typeName || !csvPath)
    throw new Error('Usage: npm run export:content -- CONTENT_TYPE CSV_PATH');
  const contentType = parseContentType(typeName);
  assertProjectIsSet();

  await writeFile(csvPath, await exportContent(getAdminClients().firestore, contentType));
  console.log(`Exported ${contentType} to ${csvPath}`);
  return 0;
});

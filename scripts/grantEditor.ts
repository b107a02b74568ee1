import { emailSchema } from '@/domain/account/forms';
import { grantEditor } from '@/functions/src/account/editors';
import { getAdminClients } from '@/functions/src/serverContext';

import { assertProjectIsSet, runScript } from './command';

void runScript(async () => {
  const args = process.argv.slice(2);
  const email = emailSchema.safeParse(args[0]).data;
  if (email === undefined || args.length > 1)
    throw new Error('Usage: npm run grant:editor -- EMAIL');
  assertProjectIsSet();

  const { displayName } = await grantEditor(getAdminClients(), { email });
  console.log(`${displayName} <${email}> is now an editor.`);
  return 0;
});

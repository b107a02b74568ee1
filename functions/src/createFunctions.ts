import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '@/domain/callable';

import { createAccountFunctions } from './account';
import { createContactFunctions } from './contact';
import { createContentFunctions } from './content';
import { createDailyFunctions } from './daily';
import { createForumFunctions } from './forums';
import { createMediaFunctions } from './media';
import { createModerationFunctions } from './moderation';
import { createNewsFunctions } from './news';
import { createPageFunctions } from './pages';
import { createRadioFunctions } from './radio';
import { createReportFunctions } from './reports';
import { getAdminClients, type Dependencies, type ServerContext } from './serverContext';

/** `secretNames` are the Secret Manager secrets that `createDependencies` reads. */
export function createFunctions(
  createDependencies: () => Dependencies,
  secretNames: string[] = [],
) {
  setGlobalOptions({
    region: FUNCTIONS_REGION,
    secrets: secretNames,
    memory: '512MiB',
    maxInstances: 20,
  });

  let context: ServerContext | undefined;
  const getContext = () => (context ??= { ...createDependencies(), ...getAdminClients() });

  return {
    ...createAccountFunctions(getContext),
    ...createContactFunctions(getContext),
    ...createContentFunctions(getContext),
    ...createDailyFunctions(getContext),
    ...createForumFunctions(getContext),
    ...createMediaFunctions(getContext),
    ...createModerationFunctions(getContext),
    ...createNewsFunctions(getContext),
    ...createPageFunctions(getContext),
    ...createRadioFunctions(getContext),
    ...createReportFunctions(getContext),
  };
}

import { onSchedule } from 'firebase-functions/scheduler';

import {
  createProfileContract,
  grantEditorContract,
  renameProfileContract,
  requestAccountDeletionContract,
  requestMemberDeletionContract,
  revokeEditorContract,
} from '@/domain/account/contracts';

import {
  authorizeAccount,
  authorizeEditor,
  authorizeMember,
  authorizeProfile,
  defineCallable,
} from '../callables';
import type { GetContext } from '../serverContext';
import { grantEditor, revokeEditor } from './editors';
import { createProfile, renameProfile } from './profiles';
import { purgeAccounts } from './purgeAccounts';
import { requestDeletion, requestDeletionByEmail } from './requestDeletion';

export function createAccountFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, createProfileContract, authorizeAccount, createProfile),
    ...defineCallable(getContext, renameProfileContract, authorizeMember, renameProfile),
    ...defineCallable(getContext, grantEditorContract, authorizeEditor, grantEditor),
    ...defineCallable(getContext, revokeEditorContract, authorizeEditor, revokeEditor),
    ...defineCallable(
      getContext,
      requestAccountDeletionContract,
      authorizeProfile,
      (context, _input, user) => requestDeletion(context, user.id),
    ),
    ...defineCallable(
      getContext,
      requestMemberDeletionContract,
      authorizeEditor,
      requestDeletionByEmail,
    ),
    purgeAccounts: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      purgeAccounts(getContext()),
    ),
  };
}

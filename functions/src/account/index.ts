import { CREATE_PROFILE } from '@/domain/account/contracts';

import { authorizeAccount, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { createProfile } from './profiles';

export function createAccountFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, CREATE_PROFILE, authorizeAccount, createProfile),
  };
}

import {
  flagMessageContract,
  removeMessageContract,
  restoreMessageContract,
  setMemberBannedContract,
  setThreadHiddenContract,
} from '@/domain/moderation/contracts';

import { authorizeEditor, authorizeMember, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { flagMessage, removeMessage, restoreMessage } from './flags';
import { setMemberBanned } from './setMemberBanned';
import { setThreadHidden } from './setThreadHidden';

export function createModerationFunctions(getContext: GetContext) {
  return {
    ...defineCallable(getContext, flagMessageContract, authorizeMember, flagMessage),
    ...defineCallable(getContext, restoreMessageContract, authorizeEditor, restoreMessage),
    ...defineCallable(getContext, removeMessageContract, authorizeEditor, removeMessage),
    ...defineCallable(getContext, setThreadHiddenContract, authorizeEditor, setThreadHidden),
    ...defineCallable(getContext, setMemberBannedContract, authorizeEditor, setMemberBanned),
  };
}

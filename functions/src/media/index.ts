import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { signMediaDownloadContract, signMediaUploadContract } from '@/domain/media/contracts';

import { authorizeMember, authorizeProfile, defineCallable, hasEditorAccess } from '../callables';
import type { GetContext, ServerContext } from '../serverContext';
import { signMediaDownload } from './mediaAccess';
import { removeOrphanedMedia } from './removeOrphanedMedia';
import { signMediaUpload } from './signMediaUpload';

/** Extends `authorize` for a callable that serves both members and editors. */
function addEditorCheck(authorize: typeof authorizeProfile) {
  return async (context: ServerContext, auth: CallableRequest['auth']) => {
    const user = await authorize(context, auth);
    return { id: user.id, isEditor: hasEditorAccess(auth, user) };
  };
}

export function createMediaFunctions(getContext: GetContext) {
  return {
    ...defineCallable(
      getContext,
      signMediaUploadContract,
      addEditorCheck(authorizeMember),
      async (context, request, caller) => {
        if (request.purpose === 'content' && !caller.isEditor) {
          throw new HttpsError('permission-denied', 'purpose "content" is for editors');
        }
        return signMediaUpload(context, request, caller);
      },
    ),
    ...defineCallable(
      getContext,
      signMediaDownloadContract,
      addEditorCheck(authorizeProfile),
      signMediaDownload,
    ),
    removeOrphanedMedia: onSchedule(
      { schedule: 'every day 02:30', timeoutSeconds: 540, retryCount: 2 },
      () => removeOrphanedMedia(getContext()),
    ),
  };
}

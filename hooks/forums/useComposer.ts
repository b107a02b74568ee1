import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { createNewMessageSchema, newThreadSchema } from '@/domain/forums/discussion';
import { getErrorMessageKey } from '@/lib/errors';
import { playCommitHaptic, showToast } from '@/lib/feedback';
import { getUnsentText, type Draft } from '@/lib/forums/drafts';
import {
  getDestinationPath,
  sendMessage,
  SendRefusedError,
  type Destination,
} from '@/lib/forums/sendMessage';
import { translateIssue } from '@/lib/validation';

import { useLocale } from '../useLocale';
import { useDraft } from './useDraft';

export interface ComposerCallbacks {
  /** Runs before each send. Resolving to `false` keeps the draft and sends nothing. */
  confirmSend?(): Promise<boolean>;
  onSent(messageId: string): void;
}

interface ComposerOptions extends ComposerCallbacks {
  destination: Destination;
  userId: string;
}

function getSendErrorKey(error: Error) {
  return error instanceof SendRefusedError
    ? (`forums.composer.${error.reason}` as const)
    : getErrorMessageKey(error);
}

/** The draft, validation and sending of a reply, a comment or a new thread. */
export function useComposer({ destination, userId, confirmSend, onSent }: ComposerOptions) {
  const { t } = useLocale();
  const { firestore } = useServices();
  const { draft, updateDraft, isUnsaved } = useDraft(getDestinationPath(destination));
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const values = { title: draft?.title ?? '', text: draft?.text ?? '' };
  const schema: z.ZodType<{ title?: string; text: string }> =
    'forumId' in destination ? newThreadSchema : createNewMessageSchema(destination.collectionName);
  const validation = schema.safeParse(values, { error: translateIssue });

  const mutation = useMutation({
    async mutationFn(sentDraft: Draft) {
      if (confirmSend && !(await confirmSend())) return 'cancelled';
      const { messageId } = sentDraft;
      return sendMessage(firestore, { ...schema.parse(sentDraft), destination, messageId, userId });
    },
    onSuccess(result, sentDraft) {
      if (result === 'sent') {
        playCommitHaptic();
        updateDraft(({ text }) => ({
          messageId: randomUUID(),
          title: '',
          text: getUnsentText(text, sentDraft.text),
        }));
      } else if (result === 'earlierVersionSent') {
        showToast(t('forums.composer.earlierVersionSent'));
        updateDraft(() => ({ messageId: randomUUID() }));
      }
    },
  });

  function changeValues(changes: Partial<typeof values>) {
    updateDraft(() => changes);
    if (mutation.isError) mutation.reset();
  }

  function sendDraft() {
    setAreErrorsShown(!validation.success);
    if (!draft || !validation.success || mutation.isPending) return;
    mutation.mutate(draft, { onSuccess: (result) => result === 'sent' && onSent(draft.messageId) });
  }

  const sendError = mutation.error && t(getSendErrorKey(mutation.error));
  return {
    values,
    changeValues,
    sendDraft,
    isSending: mutation.isPending,
    fieldErrors:
      areErrorsShown && validation.error ? z.flattenError(validation.error).fieldErrors : {},
    formError: sendError ?? (isUnsaved && t('common.storageFull')),
  };
}

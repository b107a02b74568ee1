import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { sendContactMessageContract } from '@/domain/contact/contracts';
import type { ContactFormValues } from '@/domain/contact/schemas';
import { playCommitHaptic } from '@/lib/feedback';
import { callFunction } from '@/lib/firebase/callFunction';

/** Sending the same text again reuses its id, so a retry after a lost response adds nothing. */
export function useSendContactMessage() {
  const { functions } = useServices();
  const lastInput = useRef<ContactFormValues & { messageId: string }>(undefined);

  return useMutation({
    mutationFn: ({ subject, message }: ContactFormValues) => {
      if (lastInput.current?.subject !== subject || lastInput.current.message !== message) {
        lastInput.current = { subject, message, messageId: randomUUID() };
      }
      return callFunction(functions, sendContactMessageContract, lastInput.current);
    },
    onSuccess: playCommitHaptic,
  });
}

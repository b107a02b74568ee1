import { useEffect, useState } from 'react';

import { useOutbox } from '@/contexts/OutboxContext';
import { reportFieldsSchema } from '@/domain/reports/schemas';
import { createDraft, type DraftKey } from '@/lib/reports/drafts';

import { useValidatedForm } from '../useValidatedForm';

/** The composer's form, which saves every change to the draft. `draftKey` must be stable. */
export function useReportForm(draftKey: DraftKey) {
  const outbox = useOutbox();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { title, body, place, isNameShown } =
    outbox.drafts.findDraft(draftKey) ?? createDraft(draftKey);
  const form = useValidatedForm(reportFieldsSchema, { title, body, place, isNameShown });
  const { subscribe } = form;

  useEffect(() => {
    // A failed draft must not be retried while it is being edited.
    void outbox.unqueueDraft(draftKey);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        outbox.drafts.updateDraft(draftKey, values).then(
          () => setHasSaveFailed(false),
          () => setHasSaveFailed(true),
        ),
    });
  }, [draftKey, outbox, subscribe]);

  return { form, hasSaveFailed };
}

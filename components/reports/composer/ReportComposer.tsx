import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Banner } from '@/components/ui';
import { useOutbox } from '@/contexts/OutboxContext';
import { useLocale } from '@/hooks/useLocale';
import { findDraftToEdit } from '@/lib/reports/drafts';

import { DraftEditor } from './DraftEditor';

interface ReportComposerProps {
  userId: string;
  /** Without it the composer continues the newest unfinished draft, if there is one. */
  draftId?: string;
}

export function ReportComposer({ userId, draftId }: ReportComposerProps) {
  const { t } = useLocale();
  const { drafts } = useOutbox();
  const [initialDraft] = useState(() => findDraftToEdit(drafts.listDrafts(userId), draftId));
  const [draftKey, setDraftKey] = useState(() => ({
    id: initialDraft?.id ?? randomUUID(),
    userId,
  }));
  const isResumed = draftId === undefined && draftKey.id === initialDraft?.id;

  return (
    <DraftEditor key={draftKey.id} draftKey={draftKey}>
      {isResumed && (
        <Banner
          icon="create-outline"
          title={t('reports.composer.resumed')}
          action={{
            label: t('reports.composer.startNew'),
            onPress: () => setDraftKey({ id: randomUUID(), userId }),
          }}
        />
      )}
    </DraftEditor>
  );
}

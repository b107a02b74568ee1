import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLocale } from '@/hooks/useLocale';
import { answerConfirmation, feedbackStore } from '@/lib/feedback';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

function declineConfirmation() {
  answerConfirmation(false);
}

/** Shows the question of `requestConfirmation`. */
export function ConfirmationSheet() {
  const { t } = useLocale();
  const confirmation = useStore(feedbackStore, (state) => state.confirmation);

  useEffect(() => declineConfirmation, []);

  if (!confirmation) return null;
  return (
    <Sheet isOpen title={confirmation.title} onClose={declineConfirmation}>
      {Boolean(confirmation.message) && <Text color="textMuted">{confirmation.message}</Text>}
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.isDestructive ? 'destructive' : 'primary'}
        onPress={() => answerConfirmation(true)}
      />
      <Button
        label={confirmation.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={declineConfirmation}
      />
    </Sheet>
  );
}

import { useState } from 'react';

import { IconButton, Sheet } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

import { ReadingSizeControl } from './ReadingSizeControl';

/** A header action that changes the reading text size without leaving the text. */
export function ReadingSizeButton() {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="text-outline"
        label={t('settings.readingSize')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('settings.readingSize')} onClose={() => setIsOpen(false)}>
        <ReadingSizeControl />
      </Sheet>
    </>
  );
}

import { useState } from 'react';

import { PickerField } from '@/components/ui';
import { getContentSchema, type ContentType } from '@/domain/content/contentTypes';
import { getItemTitles } from '@/domain/content/editorEntry';
import { getLocalizedTitle } from '@/domain/localization';
import { useCachedDocument } from '@/hooks/useCachedQuery';
import { useLocale } from '@/hooks/useLocale';

import { ReferenceSheet } from './ReferenceSheet';
import { useItemField, type FieldProps } from './useItemField';

/** Chooses another catalogue item, such as a sermon's speaker. */
export function ReferenceField({
  target,
  isOptional,
  ...props
}: FieldProps & { target: ContentType; isOptional?: boolean }) {
  const { t, language } = useLocale();
  const { value, setValue, ...field } = useItemField(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedId = String(value ?? '');
  const { data: item } = useCachedDocument(target, selectedId, getContentSchema(target));

  return (
    <>
      <PickerField
        {...field}
        valueText={item ? getLocalizedTitle(getItemTitles(item), language) : undefined}
        placeholder={isOptional ? t('editor.form.none') : t('editor.form.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReferenceSheet
          title={field.label}
          target={target}
          selectedId={selectedId}
          isOptional={isOptional}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

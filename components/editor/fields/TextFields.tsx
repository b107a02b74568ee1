import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { FormError, TextField } from '@/components/ui';
import { catchRefusal } from '@/domain/content/refusal';
import { formatSeconds, parseSeconds } from '@/domain/imports/numbers';
import { useLocale } from '@/hooks/useLocale';

import { useItemField, type FieldProps } from './useItemField';

interface TextProps {
  multiline?: boolean;
  hint?: string;
}

export function PlainField({
  multiline,
  hint,
  isPhoneNumber,
  ...props
}: FieldProps & TextProps & { isPhoneNumber?: boolean }) {
  const { value, setValue, ...field } = useItemField(props);
  return (
    <TextField
      {...field}
      multiline={multiline}
      hint={hint}
      keyboardType={isPhoneNumber ? 'phone-pad' : 'default'}
      value={String(value ?? '')}
      onChangeText={setValue}
    />
  );
}

/** The Arabic and English inputs of one text. One of the two is enough. */
export function TranslatedFields({
  name,
  ...textProps
}: { name: 'title' | 'name' | 'cantor' | 'description' | 'text' } & TextProps) {
  const { t } = useLocale();
  const { errors } = useFormState();
  return (
    <>
      <PlainField name={`${name}Ar`} {...textProps} />
      <PlainField name={`${name}En`} {...textProps} />
      <FormError
        message={errors[name]?.type === 'invalid_type' && t('editor.form.oneLanguageRequired')}
      />
    </>
  );
}

/** Text that is not a number goes to the schema as it is, which then refuses it. */
export function NumberField({ isTime, ...props }: FieldProps & { isTime?: boolean }) {
  const { t } = useLocale();
  const { value, setValue, ...field } = useItemField(props);
  const [text, setText] = useState(
    typeof value === 'number' && isTime ? formatSeconds(value) : String(value ?? ''),
  );

  function updateText(nextText: string) {
    setText(nextText);
    const outcome = catchRefusal(() => parseSeconds(nextText.trim()));
    setValue('result' in outcome ? outcome.result : nextText);
  }

  return (
    <TextField
      {...field}
      value={text}
      onChangeText={updateText}
      placeholder={isTime ? t('editor.form.minutesAndSeconds') : undefined}
      keyboardType={isTime ? 'numbers-and-punctuation' : 'number-pad'}
    />
  );
}

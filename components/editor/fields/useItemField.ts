import { useController } from 'react-hook-form';

import type en from '@/constants/locales/en.json';
import { useLocale } from '@/hooks/useLocale';

export type FieldName = keyof typeof en.editor.fields;

export interface FieldProps {
  name: FieldName;
  /** The path of the list entry that holds the field, such as `segments.0`. */
  parentPath?: string;
}

/** Binds a field of the item in the surrounding form, with its label. */
export function useItemField({ name, parentPath }: FieldProps) {
  const { t } = useLocale();
  const { field, fieldState } = useController({
    name: parentPath ? `${parentPath}.${name}` : name,
  });
  const value: unknown = field.value;
  return {
    value,
    setValue: field.onChange,
    label: t(`editor.fields.${name}`),
    error: fieldState.error?.message,
  };
}

import { useState } from 'react';

import { ListGroup, OptionSheet, PickerField, SwitchItem } from '@/components/ui';
import { LANGUAGES } from '@/domain/fields';
import { feedSchema } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

import { useItemField, type FieldProps } from './useItemField';

interface ChoiceFieldProps<Value> extends FieldProps {
  values: readonly Value[];
  getLabel(value: Value): string;
}

export function ChoiceField<Value>({ values, getLabel, ...props }: ChoiceFieldProps<Value>) {
  const { t } = useLocale();
  const { value, setValue, ...field } = useItemField(props);
  const [isOpen, setIsOpen] = useState(false);
  const options = values.map((option) => ({ value: option, label: getLabel(option) }));
  const selected = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        {...field}
        valueText={selected?.label}
        placeholder={t('editor.form.choose')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={field.label}
        options={options}
        value={selected?.value}
        onSelect={setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Left empty, the language follows the script of the title. */
export function LanguageField() {
  const { t } = useLocale();
  return (
    <ChoiceField
      name="lang"
      values={['', ...LANGUAGES] as const}
      getLabel={(value) =>
        value ? t(`common.languages.${value}`) : t('editor.form.automaticLanguage')
      }
    />
  );
}

export function SectionField() {
  const { t } = useLocale();
  return (
    <ChoiceField
      name="section"
      values={feedSchema.shape.section.unwrap().options}
      getLabel={(value) => t(`news.sections.${value}`)}
    />
  );
}

export function SwitchField(props: FieldProps) {
  const { value, setValue, label } = useItemField(props);
  return (
    <ListGroup>
      <SwitchItem title={label} value={value === true} onChange={setValue} />
    </ListGroup>
  );
}

export { AddressField } from './AddressField';
export { ChoiceField, LanguageField, SectionField, SwitchField } from './ChoiceFields';
export { CopticField } from './CopticField';
export { DateTimeField, InstantField } from './DateFields';
export { FieldRow, ListField } from './ListField';
export { ReferenceField } from './ReferenceField';
export { NumberField, PlainField, TranslatedFields } from './TextFields';
export { useItemField } from './useItemField';

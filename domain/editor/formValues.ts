import { CONTENT_SCHEMAS, type ContentRecord, type ContentType } from '../content/contentTypes';
import { completeItem } from '../content/validateItem';
import { detectTextDirection } from '../localization';

/** The fields that a form shows as one Arabic and one English input. */
function listTranslatedFields(contentType: ContentType): string[] {
  const { shape } = CONTENT_SCHEMAS[contentType];
  return ['title', 'name', 'cantor'].filter((field) => field in shape && `${field}Ar` in shape);
}

function getTranslationField(field: string, text: unknown): string {
  return detectTextDirection(String(text)) === 'rtl' ? `${field}Ar` : `${field}En`;
}

/** Shows an untranslated title in the input of its own language. */
export function toFormValues(contentType: ContentType, item: ContentRecord): ContentRecord {
  const values = { ...item };
  for (const field of listTranslatedFields(contentType)) {
    if (item[field]) values[getTranslationField(field, item[field])] ??= item[field];
  }
  return values;
}

function omitBlankText(_key: string, value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? undefined : value;
}

/** The item that the form describes, ready for its schema. */
export function toItemInput(contentType: ContentType, values: ContentRecord): ContentRecord {
  const input: ContentRecord = JSON.parse(JSON.stringify(values, omitBlankText));
  for (const field of listTranslatedFields(contentType)) {
    const originalField = getTranslationField(field, values[field]);
    input[field] = input[originalField] ?? input[`${field}Ar`] ?? input[`${field}En`];
  }
  return completeItem(contentType, input);
}

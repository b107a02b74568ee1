import type { ContentType } from '../content/contentTypes';
import { foldText } from '../search/foldText';
import { IMPORT_FORMATS } from './formats';

type Fields = Record<string, unknown>;

/** The folded key fields of a row or a stored item, such as a sermon's title, speaker and date. */
export function getItemKey(contentType: ContentType, fields: Fields): string {
  return IMPORT_FORMATS[contentType].keyFields
    .map((field) => fields[field] ?? '')
    .map((value) => (value instanceof Date ? value.toISOString() : String(value)))
    .map((text) => foldText(text) || text)
    .join('|');
}

/** Tells apart items that have the same key, such as two recordings of one sermon. */
export function getItemDiscriminator(fields: Fields): string {
  return String(fields.audioUrl ?? fields.videoUrl ?? fields.textCoptic ?? fields.link ?? '');
}

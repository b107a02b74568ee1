import { getDailyEntryId } from '../daily/schemas';
import { languageSchema } from '../fields';
import { convertLegacyCoptic, isLegacyCoptic } from '../hymns/legacyFont';
import { detectTextDirection } from '../localization';
import {
  getContentSchema,
  type ContentItem,
  type ContentRecord,
  type ContentType,
} from './contentTypes';
import { findText } from './editorEntry';
import { isAcceptedMediaUrl, listMediaUrls } from './mediaUrls';
import { getRefusalReason, RefusalError } from './refusal';

// Firestore refuses a document over 1 MiB. Only a daily entry's readings can add up to that.
const MAX_DAILY_ENTRY_BYTES = 1_000_000;

const FEED_TARGET_FIELDS: Record<string, string[]> = {
  news: ['section'],
  sermons: ['speakerId', 'topic', 'seriesId'],
  episodes: ['stationId'],
};

/** The id under which `input` is stored. A daily entry's follows from its date and language. */
export function resolveItemId(contentType: ContentType, input: ContentRecord): string {
  const language = languageSchema.safeParse(input.lang).data;
  return contentType === 'dailyEntries' && language
    ? getDailyEntryId(String(input.date), language)
    : input.id;
}

function completeHymn(input: ContentRecord) {
  const title = findText(input, 'titleEn', 'titleAr');
  const textCoptic = findText(input, 'textCoptic') ?? '';
  const mapExtension = /\.(pdf|png|jpe?g|webp)($|\?)/i.exec(findText(input, 'mapUrl') ?? '')?.[1];
  return {
    titleAr: title,
    titleEn: title,
    ...input,
    ...(mapExtension && { mapType: mapExtension.toLowerCase() === 'pdf' ? 'pdf' : 'image' }),
    textCoptic: isLegacyCoptic(textCoptic) ? convertLegacyCoptic(textCoptic) : textCoptic,
  };
}

/** Adds the values that follow from other fields. A schema drops those that its type lacks. */
export function completeItem(contentType: ContentType, input: ContentRecord): ContentRecord {
  if (contentType === 'hymns') return completeHymn(input);
  if (contentType === 'seasons') return { nameAr: input.nameEn, nameEn: input.nameAr, ...input };
  const lang = detectTextDirection(findText(input, 'title', 'name') ?? '') === 'rtl' ? 'ar' : 'en';
  return { lang, ...input };
}

function parseItem<Type extends ContentType>(
  contentType: Type,
  input: ContentRecord,
): ContentItem<Type> {
  const result = getContentSchema(contentType).safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = String(issue?.path[0] ?? '');
  if (input[field] === undefined) throw new RefusalError('required', field);
  const value = typeof input[field] === 'object' ? '' : String(input[field]);
  throw new RefusalError(getRefusalReason(result.error), field, value);
}

/** Checks what needs no other item. `null` stands for a cleared field. Throws `RefusalError`. */
export function validateItem<Type extends ContentType>(
  contentType: Type,
  input: ContentRecord,
  acceptedMediaOrigins: string[],
): ContentItem<Type> {
  const presentFields = Object.entries(input).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  const id = resolveItemId(contentType, input);
  const item = parseItem(
    contentType,
    completeItem(contentType, { ...Object.fromEntries(presentFields), id }),
  );
  const record: ContentRecord = item;

  for (const { field, url } of listMediaUrls(record)) {
    if (!isAcceptedMediaUrl(url, acceptedMediaOrigins))
      throw new RefusalError('insecureMedia', field, url);
  }
  for (const field of FEED_TARGET_FIELDS[String(record.target)] ?? []) {
    if (record[field] === undefined) throw new RefusalError('required', field);
  }
  if (
    contentType === 'dailyEntries' &&
    new TextEncoder().encode(JSON.stringify(item)).length > MAX_DAILY_ENTRY_BYTES
  ) {
    throw new RefusalError('tooLong', 'readings');
  }
  if (isPublishedReport(record)) throw new RefusalError('publishedReport');
  return item;
}

/** A published report is changed only by publishing, unpublishing and withdrawing it. */
export function isPublishedReport(item: ContentRecord | undefined): boolean {
  return item?.source === 'report' || item?.section === 'reports';
}

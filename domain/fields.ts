import * as z from 'zod';

export const LANGUAGES = ['ar', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** A Firestore document id that cannot address another path. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/);

/** A calendar date as `YYYY-MM-DD`. */
export const isoDateSchema = z.iso.date();

/** A time of day as `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

const timestampSchema = z
  .custom<{ toDate(): Date }>((value) => typeof Object(value).toDate === 'function')
  .transform((timestamp) => timestamp.toDate());

/** An instant from code (`Date`), Firestore (`Timestamp`) or JSON (ISO string), read as a `Date`. */
export const dateTimeSchema = z.union([
  z.date(),
  timestampSchema,
  z.iso.datetime({ offset: true }).transform((text) => new Date(text)),
]);

export const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const durationSecSchema = z
  .int()
  .min(1)
  .max(24 * 60 * 60);

export function createTextSchema(maxLength: number, minLength = 1) {
  return z.string().trim().min(minLength).max(maxLength);
}

/** Text that may be left out, read as an empty string. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength, 0).default('');
}

export const MAX_CONTENT_TITLE_LENGTH = 300;
export const titleSchema = createTextSchema(MAX_CONTENT_TITLE_LENGTH);

/** `title` as first entered, with optional translations. Read it with `getLocalizedTitle`. */
export const titleFields = {
  title: titleSchema,
  titleAr: titleSchema.optional(),
  titleEn: titleSchema.optional(),
};

/** `name` as first entered, with optional translations. Read it with `getLocalizedName`. */
export const nameFields = {
  name: titleSchema,
  nameAr: titleSchema.optional(),
  nameEn: titleSchema.optional(),
};

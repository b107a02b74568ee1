import { getLocales } from 'expo-localization';
import * as z from 'zod';

import { READING_SIZES } from '@/constants/typography';
import { languageSchema, type Language } from '@/domain/fields';

import type { StoreDefinition } from './storage/deviceStorage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  /** Unset until the user chooses, so that the app follows the device language. */
  language: languageSchema.optional(),
  appearance: z.enum(APPEARANCES).default('system'),
  readingSize: z.enum(READING_SIZES).default('medium'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES_STORE: StoreDefinition<Preferences> = {
  name: 'preferences',
  schema: preferencesSchema,
  initialState: preferencesSchema.parse({}),
};

export function resolveLanguage(preferences: Preferences): Language {
  return preferences.language ?? (getLocales()[0].languageCode === 'ar' ? 'ar' : 'en');
}

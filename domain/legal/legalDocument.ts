import * as z from 'zod';

import type { Language } from '../fields';

/** Each id is also the last segment of the document's path, in the app and on the web. */
export const LEGAL_DOCUMENT_IDS = ['privacy', 'terms', 'deletion'] as const;
export const legalDocumentIdSchema = z.enum(LEGAL_DOCUMENT_IDS);
export type LegalDocumentId = z.infer<typeof legalDocumentIdSchema>;

export interface LegalSection {
  heading: string;
  paragraphs?: string[];
  /** Shown after the paragraphs. */
  listItems?: string[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  /** The line that gives the date of the last change. */
  revision: string;
  /** The publisher's e-mail address follows the last section. */
  sections: LegalSection[];
}

export type LegalTranslations = Record<Language, LegalDocument>;

import type { Language } from '../fields';

/** Each id is also the last segment of the document's path, in the app and on the web. */
export const LEGAL_DOCUMENT_IDS = ['privacy', 'terms', 'deletion'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export const LEGAL_TITLES: Record<LegalDocumentId, Record<Language, string>> = {
  privacy: { ar: 'سياسة الخصوصية', en: 'Privacy policy' },
  terms: { ar: 'شروط الاستخدام', en: 'Terms of use' },
  deletion: { ar: 'كيف تحذف حسابك', en: 'How to delete your account' },
};

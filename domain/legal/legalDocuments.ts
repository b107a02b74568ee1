import { DELETION_GUIDE } from './deletionGuide';
import type { LegalDocumentId, LegalTranslations } from './legalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

/** The one text that the app and the public pages both show. */
export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalTranslations> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
  deletion: DELETION_GUIDE,
};

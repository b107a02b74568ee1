import { router } from 'expo-router';

import { ListGroup, ListItem, Section, type IconName } from '@/components/ui';
import { LEGAL_DOCUMENT_IDS, type LegalDocumentId } from '@/domain/legal/legalDocument';
import { LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';
import { useLocale } from '@/hooks/useLocale';

const ICONS: Record<LegalDocumentId, IconName> = {
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
  deletion: 'help-circle-outline',
};

export function LegalLinks() {
  const { t, language } = useLocale();
  return (
    <Section title={t('legal.title')}>
      <ListGroup>
        {LEGAL_DOCUMENT_IDS.map((documentId) => (
          <ListItem
            key={documentId}
            icon={ICONS[documentId]}
            title={LEGAL_DOCUMENTS[documentId][language].title}
            onPress={() => router.push(`/legal/${documentId}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

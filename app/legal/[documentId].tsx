import { useLocalSearchParams } from 'expo-router';

import { PublisherAddress } from '@/components/contact/PublisherAddress';
import { LegalText } from '@/components/legal/LegalText';
import { NotFoundScreen, ScreenScrollView, StackScreen } from '@/components/navigation';
import { ReadingSizeButton } from '@/components/settings/ReadingSizeButton';
import { legalDocumentIdSchema } from '@/domain/legal/legalDocument';
import { LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';
import { useLocale } from '@/hooks/useLocale';

export default function LegalScreen() {
  const { language } = useLocale();
  const documentId = legalDocumentIdSchema.safeParse(useLocalSearchParams().documentId).data;
  if (!documentId) return <NotFoundScreen />;

  const document = LEGAL_DOCUMENTS[documentId][language];
  return (
    <StackScreen title={document.title} actions={<ReadingSizeButton />}>
      <ScreenScrollView>
        <LegalText document={document} />
        <PublisherAddress />
      </ScreenScrollView>
    </StackScreen>
  );
}

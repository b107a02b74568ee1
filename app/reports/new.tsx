import { useLocalSearchParams } from 'expo-router';

import { GuestContent } from '@/components/account/MemberContent';
import { StackScreen } from '@/components/navigation';
import { ReportComposer } from '@/components/reports/composer/ReportComposer';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';

export default function NewReportScreen() {
  const { t } = useLocale();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const { userId } = useSession();

  if (userId) return <ReportComposer key={userId} userId={userId} draftId={draftId} />;
  return (
    <StackScreen title={t('reports.composer.title')}>
      <GuestContent message={t('reports.composer.signIn')} />
    </StackScreen>
  );
}

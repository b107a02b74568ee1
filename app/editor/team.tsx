import { BannedMemberSection } from '@/components/account/team/BannedMemberSection';
import { DeletionRequestSection } from '@/components/account/team/DeletionRequestSection';
import { EditorSection } from '@/components/account/team/EditorSection';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export default function TeamScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('account.team.title')}>
      <ScreenScrollView>
        <OfflineBanner />
        <EditorSection />
        <BannedMemberSection />
        <DeletionRequestSection />
      </ScreenScrollView>
    </StackScreen>
  );
}

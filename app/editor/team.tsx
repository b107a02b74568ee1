import { BannedMemberSection } from '@/components/account/team/BannedMemberSection';
import { DeletionRequestSection } from '@/components/account/team/DeletionRequestSection';
import { EditorSection } from '@/components/account/team/EditorSection';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner, QueryContent } from '@/components/ui';
import { useEditors } from '@/hooks/account/useTeam';
import { useLocale } from '@/hooks/useLocale';

export default function TeamScreen() {
  const { t } = useLocale();
  const query = useEditors();

  return (
    <StackScreen title={t('account.team.title')}>
      <ScreenScrollView>
        <OfflineBanner query={query} />
        <QueryContent query={query}>
          {(editors) => (
            <>
              <EditorSection editors={editors} />
              <BannedMemberSection />
              <DeletionRequestSection />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}

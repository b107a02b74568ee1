import { MemberContent } from '@/components/account/MemberContent';
import { BlockedMemberList } from '@/components/moderation/BlockedMemberList';
import { StackScreen } from '@/components/navigation';
import { useLocale } from '@/hooks/useLocale';

export default function BlockedMembersRoute() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('moderation.blocked.title')}>
      <MemberContent message={t('moderation.blocked.signIn')}>
        {() => <BlockedMemberList />}
      </MemberContent>
    </StackScreen>
  );
}

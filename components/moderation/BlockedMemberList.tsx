import { Avatar } from '@/components/account/Avatar';
import { ScreenList } from '@/components/navigation';
import { Button, EmptyState, ListItem, OfflineBanner, QueryContent, Text } from '@/components/ui';
import { useAuthorName } from '@/hooks/account/useAuthorName';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUsers';
import { useMemberActions } from '@/hooks/moderation/useMemberActions';
import { useLocale } from '@/hooks/useLocale';

function BlockedMemberRow({ userId }: { userId: string }) {
  const { t } = useLocale();
  const { unblockMember, isPending } = useMemberActions();
  const name = useAuthorName(userId);

  return (
    <ListItem
      title={name ?? '…'}
      titleLineCount={2}
      leading={<Avatar id={userId} name={name} />}
      action={
        <Button
          variant="secondary"
          isCompact
          label={t('moderation.blocked.unblock')}
          isBusy={isPending}
          onPress={() => unblockMember(userId, name ?? t('account.member'))}
        />
      }
    />
  );
}

export function BlockedMemberList() {
  const { t } = useLocale();
  const query = useBlockedUserIds();
  const blockedMembers = query.data?.map((id) => ({ id })) ?? [];

  return (
    <ScreenList
      items={blockedMembers}
      renderItem={({ id }) => <BlockedMemberRow userId={id} />}
      header={
        <>
          <OfflineBanner query={query} />
          {blockedMembers.length > 0 && (
            <Text variant="secondary" color="textMuted">
              {t('moderation.blocked.explanation')}
            </Text>
          )}
        </>
      }
      empty={
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t('moderation.blocked.emptyTitle')}
              message={t('moderation.blocked.emptyMessage')}
            />
          )}
        </QueryContent>
      }
      onRefresh={query.refetch}
    />
  );
}

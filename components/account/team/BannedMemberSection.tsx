import {
  Button,
  IconButton,
  ListGroup,
  ListItem,
  QueryContent,
  Section,
  SkeletonRows,
} from '@/components/ui';
import type { User } from '@/domain/account/user';
import { useBannedMembers, useUnbanMember } from '@/hooks/account/useTeam';
import { useLocale } from '@/hooks/useLocale';
import { requestConfirmation } from '@/lib/feedback';

import { Avatar } from '../Avatar';

function BannedMemberRow({ member }: { member: User }) {
  const { t, formatDate } = useLocale();
  const unban = useUnbanMember(member);
  const name = member.deletionRequestedAt ? t('account.deletedUser') : member.displayName;

  async function confirmUnban() {
    const isConfirmed = await requestConfirmation({
      title: t('account.team.banned.confirmTitle', { name }),
      message: t('account.team.banned.confirmMessage'),
      confirmLabel: t('account.team.banned.confirm'),
    });
    if (isConfirmed) unban.mutate();
  }

  return (
    <ListItem
      leading={<Avatar id={member.id} name={member.displayName} />}
      title={name}
      subtitle={
        member.bannedAt && t('account.team.banned.since', { date: formatDate(member.bannedAt) })
      }
      action={
        !member.deletionRequestedAt && (
          <IconButton
            icon="lock-open-outline"
            variant="tinted"
            label={t('account.team.banned.unban', { name })}
            isBusy={unban.isPending}
            disabled={unban.isPending}
            onPress={confirmUnban}
          />
        )
      }
    />
  );
}

export function BannedMemberSection() {
  const { t } = useLocale();
  const query = useBannedMembers();

  return (
    <Section title={t('account.team.banned.title')}>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(members) => (
          <ListGroup>
            {members.map((member) => (
              <BannedMemberRow key={member.id} member={member} />
            ))}
            {members.length === 0 && (
              <ListItem
                icon="checkmark-circle-outline"
                title={t('account.team.banned.empty')}
                subtitle={t('account.team.banned.emptyMessage')}
              />
            )}
          </ListGroup>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t(query.isFetchNextPageError ? 'common.couldNotLoadRetry' : 'common.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}

import {
  IconButton,
  ListGroup,
  ListItem,
  NextPageButton,
  QueryContent,
  Section,
  SkeletonRows,
} from '@/components/ui';
import type { User } from '@/domain/account/user';
import { useBannedMembers, useTeamActions } from '@/hooks/account/useTeam';
import { useLocale } from '@/hooks/useLocale';
import { Avatar } from '../Avatar';

function BannedMemberRow({ member }: { member: User }) {
  const { t, formatDate } = useLocale();
  const name = member.deletionRequestedAt ? t('account.deletedUser') : member.displayName;
  const { unbanMember, isPending } = useTeamActions(member.id, name);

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
            isBusy={isPending}
            disabled={isPending}
            onPress={unbanMember}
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
      <NextPageButton query={query} />
    </Section>
  );
}

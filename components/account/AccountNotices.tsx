import { Banner } from '@/components/ui';
import { useIsEmailVerified, useSendVerificationMail } from '@/hooks/account/useAccountActions';
import { useLocale } from '@/hooks/useLocale';
import type { MemberSession } from '@/lib/account/session';

export function AccountNotices({ member }: { member: MemberSession }) {
  const { t } = useLocale();
  const isEmailVerified = useIsEmailVerified(member.userId);
  const verificationMail = useSendVerificationMail();

  function resendMail() {
    if (!verificationMail.isPending) verificationMail.mutate();
  }

  return (
    <>
      {member.isBanned && (
        <Banner
          tone="error"
          icon="ban-outline"
          title={t('common.banned')}
          message={t('account.hub.bannedMessage')}
        />
      )}
      {isEmailVerified === false && (
        <Banner
          icon="mail-unread-outline"
          title={t('account.verification.title')}
          message={t('account.verification.message')}
          action={{ label: t('account.verification.resend'), onPress: resendMail }}
        />
      )}
    </>
  );
}

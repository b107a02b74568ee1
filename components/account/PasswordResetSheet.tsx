import { Button, Sheet, Text } from '@/components/ui';
import { usePasswordReset } from '@/hooks/account/useAuthentication';
import { useLocale } from '@/hooks/useLocale';

import { EmailForm } from './EmailForm';

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose(): void;
}

export function PasswordResetSheet({ initialEmail, onClose }: PasswordResetSheetProps) {
  const { t } = useLocale();
  const passwordReset = usePasswordReset();

  if (passwordReset.isSuccess) {
    return (
      <Sheet isOpen title={t('account.passwordReset.sentTitle')} onClose={onClose}>
        <Text color="textMuted">
          {t('account.passwordReset.sentMessage', { email: passwordReset.variables })}
        </Text>
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t('account.passwordReset.title')} onClose={onClose}>
      <EmailForm
        message={t('account.passwordReset.message')}
        submitLabel={t('account.passwordReset.submit')}
        initialEmail={initialEmail}
        mutation={passwordReset}
        onSubmit={passwordReset.mutate}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui';
import { signInFormSchema } from '@/domain/account/forms';
import { useSignIn } from '@/hooks/account/useAuthentication';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { AccountError } from './AccountError';
import { EmailField, PasswordField } from './CredentialFields';
import { PasswordResetSheet } from './PasswordResetSheet';

export function SignInForm() {
  const { t } = useLocale();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const form = useValidatedForm(signInFormSchema, { email: '', password: '' });
  const signIn = useSignIn();
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <FormProvider {...form}>
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <AccountError error={signIn.error} />
      <Button label={t('account.signIn.title')} isBusy={signIn.isPending} onPress={submitForm} />
      <Button
        label={t('account.signIn.forgotPassword')}
        variant="plain"
        onPress={() => setIsResetOpen(true)}
      />
      {isResetOpen && (
        <PasswordResetSheet
          initialEmail={form.getValues('email')}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </FormProvider>
  );
}

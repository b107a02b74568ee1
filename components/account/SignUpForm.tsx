import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { MIN_PASSWORD_LENGTH, signUpFormSchema } from '@/domain/account/forms';
import { useSignUp } from '@/hooks/account/useAuthentication';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { getDeviceCountry } from '@/lib/account/deviceCountry';

import { AccountError } from './AccountError';
import { EmailField, PasswordField } from './CredentialFields';
import { CountryField, DisplayNameField, TermsField } from './ProfileFields';

export function SignUpForm() {
  const { t } = useLocale();
  const form = useValidatedForm(signUpFormSchema, {
    displayName: '',
    email: '',
    password: '',
    country: getDeviceCountry() ?? '',
    hasAcceptedTerms: false,
  });
  const signUp = useSignUp();
  const { status } = useSession();
  useDiscardConfirmation(form.formState.isDirty && status !== 'member');

  return (
    <FormProvider {...form}>
      <DisplayNameField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        hint={t('account.fields.emailHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        autoComplete="new-password"
        hint={t('account.fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      />
      <CountryField />
      <TermsField />
      <AccountError error={signUp.error} />
      <Button
        label={t('account.signUp.submit')}
        isBusy={signUp.isPending}
        onPress={form.handleSubmit((values) => signUp.mutate(values))}
      />
    </FormProvider>
  );
}

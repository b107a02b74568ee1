import { usePathname } from 'expo-router';
import { signOut } from 'firebase/auth';
import { FormProvider } from 'react-hook-form';

import { Button, Sheet, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { usePersistedStore } from '@/contexts/StorageContext';
import { profileFormSchema } from '@/domain/account/forms';
import { useCreateProfile } from '@/hooks/account/useAuthentication';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { getDeviceCountry } from '@/lib/account/deviceCountry';
import { PENDING_SIGN_UP_STORE } from '@/lib/account/session';

import { AccountError } from './AccountError';
import { CountryField, DisplayNameField, TermsField } from './ProfileFields';

/** Asks a signed-in account for its missing profile. Dismissing the sheet signs the account out. */
export function ProfileCompletionSheet() {
  const { t } = useLocale();
  const { auth } = useServices();
  const isReadingLegalText = usePathname().startsWith('/legal/');
  const pendingSignUpStore = usePersistedStore(PENDING_SIGN_UP_STORE);
  const pendingSignUp = pendingSignUpStore.getState();
  const email = auth.currentUser?.email;

  const form = useValidatedForm(
    profileFormSchema,
    pendingSignUp && pendingSignUp.email === email
      ? pendingSignUp.profile
      : { displayName: '', country: getDeviceCountry() ?? '', hasAcceptedTerms: false },
  );
  const createProfile = useCreateProfile();

  function cancelSignUp() {
    void Promise.allSettled([pendingSignUpStore.updateState(() => null), signOut(auth)]);
  }

  return (
    <Sheet
      isOpen={!isReadingLegalText}
      title={t('account.completion.title')}
      onClose={cancelSignUp}
    >
      <FormProvider {...form}>
        <Text color="textMuted">{t('account.completion.message', { email })}</Text>
        <DisplayNameField />
        <CountryField />
        <TermsField />
        <AccountError error={createProfile.error} />
        <Button
          label={t('account.completion.submit')}
          isBusy={createProfile.isPending}
          onPress={form.handleSubmit((values) => createProfile.mutate(values))}
        />
      </FormProvider>
    </Sheet>
  );
}

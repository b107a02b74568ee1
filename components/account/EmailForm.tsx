import { FormProvider } from 'react-hook-form';

import { Button, Text } from '@/components/ui';
import { emailFormSchema } from '@/domain/account/forms';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { AccountError } from './AccountError';
import { EmailField } from './CredentialFields';

interface EmailFormProps {
  message: string;
  submitLabel: string;
  initialEmail?: string;
  mutation?: { isPending: boolean; error: Error | null };
  onSubmit(email: string): void;
}

/** The content of a sheet that acts on one e-mail address. */
export function EmailForm({
  message,
  submitLabel,
  initialEmail = '',
  mutation,
  onSubmit,
}: EmailFormProps) {
  const form = useValidatedForm(emailFormSchema, { email: initialEmail });
  const submitForm = form.handleSubmit(({ email }) => {
    // The keyboard's return key stays enabled while the button is busy.
    if (!mutation?.isPending) onSubmit(email);
  });

  return (
    <FormProvider {...form}>
      <Text color="textMuted">{message}</Text>
      <EmailField returnKeyType="go" onSubmitEditing={() => submitForm()} />
      <AccountError error={mutation?.error} />
      <Button label={submitLabel} isBusy={mutation?.isPending} onPress={submitForm} />
    </FormProvider>
  );
}

import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui';
import { renameFormSchema } from '@/domain/account/forms';
import { useRenameProfile } from '@/hooks/account/useAccountActions';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { AccountError } from './AccountError';
import { DisplayNameField } from './ProfileFields';

interface RenameFormProps {
  displayName: string;
  onRenamed(): void;
}

export function RenameForm({ displayName, onRenamed }: RenameFormProps) {
  const { t } = useLocale();
  const form = useValidatedForm(renameFormSchema, { displayName });
  const rename = useRenameProfile();
  const submitForm = form.handleSubmit((values) => rename.mutate(values, { onSuccess: onRenamed }));

  return (
    <FormProvider {...form}>
      <DisplayNameField returnKeyType="done" onSubmitEditing={() => submitForm()} />
      <AccountError error={rename.error} />
      <Button label={t('common.save')} isBusy={rename.isPending} onPress={submitForm} />
    </FormProvider>
  );
}

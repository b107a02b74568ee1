import { useState, type ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField, IconButton, type TextField } from '@/components/ui';
import type { Credentials } from '@/domain/account/forms';
import { useLocale } from '@/hooks/useLocale';

export type FieldProps = Partial<ComponentProps<typeof TextField>>;

/** The `email` field of the surrounding `FormProvider`. */
export function EmailField(props: FieldProps) {
  const { t } = useLocale();
  const { control } = useFormContext<Credentials>();
  return (
    <FormTextField
      control={control}
      name="email"
      label={t('account.fields.email')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The `password` field of the surrounding `FormProvider`. */
export function PasswordField(props: FieldProps) {
  const { t } = useLocale();
  const { control } = useFormContext<Credentials>();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      control={control}
      name="password"
      label={t('account.fields.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

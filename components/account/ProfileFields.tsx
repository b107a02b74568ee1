import { router } from 'expo-router';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormError, FormTextField, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { ProfileFormValues } from '@/domain/account/forms';
import { useLocale } from '@/hooks/useLocale';
import { getDeviceCountry } from '@/lib/account/deviceCountry';

import { CountryPicker } from './CountryPicker';
import type { FieldProps } from './CredentialFields';

const CHECKBOX_SIZE = 26;

/** The `displayName` field of the surrounding `FormProvider`. */
export function DisplayNameField(props: FieldProps) {
  const { t } = useLocale();
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('account.fields.displayName')}
      hint={t('account.fields.displayNameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The `country` field of the surrounding `FormProvider`, shown when the device has no region. */
export function CountryField() {
  const {
    field: { value, onChange },
    fieldState,
  } = useController<ProfileFormValues, 'country'>({ name: 'country' });

  if (getDeviceCountry()) return null;
  return <CountryPicker value={value} onChange={onChange} error={fieldState.error?.message} />;
}

/** The `hasAcceptedTerms` field of the surrounding `FormProvider`. */
export function TermsField() {
  const { t } = useLocale();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<ProfileFormValues, 'hasAcceptedTerms'>({ name: 'hasAcceptedTerms' });

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={CHECKBOX_SIZE}
          color={fieldState.error ? 'danger' : 'primary'}
        />
        <Text variant="secondary" style={styles.label}>
          {t('account.fields.acceptTerms')}
        </Text>
      </Touchable>
      <FormError message={fieldState.error?.message} />
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((documentId) => (
          <Touchable
            key={documentId}
            role="link"
            onPress={() => router.push(`/legal/${documentId}`)}
            style={styles.link}
          >
            <Text variant="label" color="accentForeground">
              {t(`account.fields.legalLinks.${documentId}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingStart: CHECKBOX_SIZE + spacing.md,
  },
  link: { justifyContent: 'center' },
});

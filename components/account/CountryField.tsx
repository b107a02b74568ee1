import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormError, Icon, OptionSheet, SearchField, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { getCountryName, searchCountryCodes } from '@/domain/account/countries';
import type { ProfileFormValues } from '@/domain/account/forms';
import { useLocale } from '@/hooks/useLocale';
import { getDeviceCountry } from '@/lib/account/deviceCountry';

/** The `country` field of the surrounding `FormProvider`, shown when the device has no region. */
export function CountryField() {
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<ProfileFormValues, 'country'>({ name: 'country' });
  if (getDeviceCountry()) return null;

  const countryName = getCountryName(value, language);
  const options = searchCountryCodes(query).map((code) => ({
    value: code,
    label: getCountryName(code, language) ?? code,
  }));

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textMuted">
        {t('account.fields.country')}
      </Text>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border },
        ]}
      >
        <Text color={countryName ? 'text' : 'textMuted'} style={styles.value}>
          {countryName ?? t('account.fields.chooseCountry')}
        </Text>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
      <FormError message={error?.message} />
      <OptionSheet
        isOpen={isOpen}
        title={t('account.fields.country')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
        header={
          <SearchField
            label={t('account.fields.searchCountries')}
            value={query}
            onChangeText={setQuery}
          />
        }
        footer={
          options.length === 0 && (
            <Text color="textMuted" align="center">
              {t('account.fields.noCountries')}
            </Text>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  value: { flex: 1 },
});

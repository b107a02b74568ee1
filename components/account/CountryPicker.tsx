import { useState } from 'react';

import { OptionSheet, PickerField, SearchField, Text } from '@/components/ui';
import { getCountryName, searchCountryCodes } from '@/domain/account/countries';
import { useLocale } from '@/hooks/useLocale';

interface CountryPickerProps {
  /** An ISO 3166-1 code, or an empty string. */
  value: string;
  onChange(value: string): void;
  error?: string;
}

function CountrySheet({ value, onChange, onClose }: CountryPickerProps & { onClose(): void }) {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  const options = searchCountryCodes(query).map((code) => ({
    value: code,
    label: getCountryName(code, language) ?? code,
  }));

  return (
    <OptionSheet
      isOpen
      title={t('account.fields.country')}
      options={options}
      value={value}
      onSelect={onChange}
      onClose={onClose}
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
  );
}

export function CountryPicker({ value, onChange, error }: CountryPickerProps) {
  const { t, language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('account.fields.country')}
        valueText={getCountryName(value, language) ?? value}
        placeholder={t('account.fields.chooseCountry')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountrySheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

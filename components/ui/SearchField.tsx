import { useLocale } from '@/hooks/useLocale';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useLocale();
  return (
    <TextInput
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search-outline" size={20} color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

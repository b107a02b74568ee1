import { useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Read by screen readers, and the default of `placeholder`. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const { t } = useLocale();
  // Inside a Portal, `value` arrives one commit after the keystroke. React Native would write the
  // stale value to the native input, which moves the caret and ends the keyboard's composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function updateText(nextText: string) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextInput
      role="searchbox"
      label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={updateText}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search-outline" size={20} color="textMuted" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => updateText('')}
          />
        )
      }
    />
  );
}

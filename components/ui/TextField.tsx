import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { detectTextDirection } from '@/domain/localization';
import { useLocale } from '@/hooks/useLocale';

import { FormError } from './FormError';
import { Text } from './Text';

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** Read by screen readers. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The framed input without a visible label, for search boxes and composers. */
export function TextInput({
  label,
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { direction } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const contentDirection = detectTextDirection(props.value ?? '') ?? direction;
  const borderColor = isFocused ? colors.primary : colors.border;

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : borderColor },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <NativeTextInput
        {...props}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          // Unlike Text, an input is aligned physically.
          {
            color: colors.text,
            textAlign: contentDirection === 'rtl' ? 'right' : 'left',
            writingDirection: contentDirection,
          },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, 'hasError'> {
  error?: string;
  hint?: string;
  /** Shows a character count. Longer text is kept, so that pasting never loses any. */
  lengthLimit?: number;
}

export function TextField({ error, hint, lengthLimit, ...inputProps }: TextFieldProps) {
  const { t } = useLocale();
  const length = inputProps.value?.trim().length ?? 0;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="captionStrong" color="textMuted" style={styles.label}>
          {inputProps.label}
        </Text>
        {lengthLimit !== undefined && length > 0 && (
          <Text variant="caption" color={length > lengthLimit ? 'danger' : 'textMuted'}>
            {t('common.countOfTotal', { value: length, total: lengthLimit })}
          </Text>
        )}
      </View>
      <TextInput {...inputProps} hasError={Boolean(error)} />
      <FormError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, borderWidth: 1 },
  leading: { paddingStart: 14, marginEnd: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: TEXT_VARIANTS.body.ltr.fontFamily,
    fontSize: TEXT_VARIANTS.body.ltr.fontSize,
  },
  multiline: { minHeight: 120, maxHeight: 260, textAlignVertical: 'top' },
});

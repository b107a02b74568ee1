import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { FormError } from './FormError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** The chosen value as the user reads it. */
  valueText: string | undefined;
  placeholder: string;
  error?: string;
  icon?: IconName;
  onPress(): void;
}

/** A form field whose value is chosen in a sheet. */
export function PickerField({
  label,
  valueText,
  placeholder,
  error,
  icon = 'chevron-down',
  onPress,
}: PickerFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => onPress()}
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border },
        ]}
      >
        <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} size={18} color="textMuted" />
      </Touchable>
      <FormError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  value: { flex: 1 },
});

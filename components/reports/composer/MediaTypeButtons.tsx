import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { MEDIA_TYPES, type MediaType } from '@/domain/reports/mediaLimits';
import { useLocale } from '@/hooks/useLocale';

import { MEDIA_ICONS } from '../mediaIcons';

interface MediaTypeButtonsProps {
  selectedType?: MediaType;
  onSelect(type: MediaType): void;
}

export function MediaTypeButtons({ selectedType, onSelect }: MediaTypeButtonsProps) {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {MEDIA_TYPES.map((type) => {
        const isSelected = type === selectedType;
        const foreground = isSelected ? 'accentForeground' : 'text';
        const label = t(`reports.mediaTypes.${type}`);
        return (
          <Touchable
            key={type}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(type)}
            style={[
              styles.button,
              isSelected
                ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon name={MEDIA_ICONS[type]} size={24} color={foreground} />
            <Text variant="label" color={foreground} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});

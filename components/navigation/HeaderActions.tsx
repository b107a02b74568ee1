import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getOtherLanguage } from '@/domain/localization';
import { useLocale } from '@/hooks/useLocale';

/** The language toggle and the account button of every tab. */
export function HeaderActions() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { language, updatePreferences } = usePreferences();
  const otherLanguage = getOtherLanguage(language);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('navigation.switchLanguage')}
        onPress={() => updatePreferences({ language: otherLanguage })}
        style={[styles.toggle, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Text variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t(`common.languages.${otherLanguage}`)}
        </Text>
      </Touchable>
      <IconButton
        icon="person-outline"
        variant="outlined"
        label={t('navigation.account')}
        onPress={() => router.push('/account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  toggle: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});

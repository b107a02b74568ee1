import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/feedback';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';

/** On a narrower screen the three chips fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function ModeChips({ onLoop, onRecord }: { onLoop(): void; onRecord(): void }) {
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const hasSilenceInterval = useStoredValue(PRACTICE_STORE, (data) => data.hasSilenceInterval);
  const updatePractice = useStoreUpdater(PRACTICE_STORE);
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  function toggleSilenceInterval() {
    if (!hasSilenceInterval) showToast(t('practice.singBack.explanation'));
    updatePractice((data) => ({ ...data, hasSilenceInterval: !hasSilenceInterval }));
  }

  return (
    <ChipRow>
      <View style={styles.chips}>
        <Chip
          icon={hasIcons ? 'cut-outline' : undefined}
          label={t('practice.loop.title')}
          onPress={onLoop}
        />
        <Chip
          icon={hasIcons ? 'ear-outline' : undefined}
          label={t('practice.singBack.label')}
          isSelected={hasSilenceInterval}
          onPress={toggleSilenceInterval}
        />
        <Chip
          icon={hasIcons ? 'mic-outline' : undefined}
          label={t('practice.record.title')}
          onPress={onRecord}
        />
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});

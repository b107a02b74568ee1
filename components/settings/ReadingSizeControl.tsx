import { Card, SegmentedControl, Text } from '@/components/ui';
import { READING_SIZES } from '@/constants/typography';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useLocale } from '@/hooks/useLocale';

export function ReadingSizeControl() {
  const { t } = useLocale();
  const { readingSize, updatePreferences } = usePreferences();
  return (
    <>
      <SegmentedControl
        options={READING_SIZES.map((value) => ({
          value,
          label: t(`settings.readingSizes.${value}`),
        }))}
        value={readingSize}
        onChange={(value) => updatePreferences({ readingSize: value })}
      />
      <Card>
        <Text variant="reading" isResizable>
          {t('settings.readingSample')}
        </Text>
      </Card>
    </>
  );
}

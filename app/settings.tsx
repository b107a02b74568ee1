import { DataUsageSettings } from '@/components/downloads/DataUsageSettings';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { ReadingSizeControl } from '@/components/settings/ReadingSizeControl';
import { Section, SegmentedControl } from '@/components/ui';
import { usePreferences } from '@/contexts/PreferencesContext';
import { LANGUAGES } from '@/domain/fields';
import { useLocale } from '@/hooks/useLocale';
import { APPEARANCES } from '@/lib/preferences';

export default function SettingsScreen() {
  const { t } = useLocale();
  const { language, appearance, updatePreferences } = usePreferences();

  return (
    <StackScreen title={t('settings.title')}>
      <ScreenScrollView>
        <Section title={t('settings.language')}>
          <SegmentedControl
            options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
            value={language}
            onChange={(value) => updatePreferences({ language: value })}
          />
        </Section>
        <Section title={t('settings.appearance')}>
          <SegmentedControl
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={appearance}
            onChange={(value) => updatePreferences({ appearance: value })}
          />
        </Section>
        <Section title={t('settings.readingSize')}>
          <ReadingSizeControl />
        </Section>
        <DataUsageSettings />
        <ReminderSettings />
      </ScreenScrollView>
    </StackScreen>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

// The native pickers take instants. No clock change falls on noon or on 2000-01-01.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', toInstant: (isoDate: string) => parseISO(`${isoDate}T12:00`) },
  time: { pattern: 'HH:mm', toInstant: (clockTime: string) => parseISO(`2000-01-01T${clockTime}`) },
};

// A locale without a region could select the Hijri calendar.
const IOS_LOCALES = { ar: 'ar-EG', en: 'en-GB' };

interface PickerProps {
  title: string;
  mode: keyof typeof MODES;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  /** Receives the choice in the format of `value`, before `onClose` is called. */
  onSelect(value: string): void;
  onClose(): void;
}

/** The system's date or time picker: a dialog on Android and a sheet on iOS. */
export function DateTimePickerSheet({ isOpen, ...props }: PickerProps & { isOpen: boolean }) {
  if (!isOpen) return null;
  return Platform.OS === 'android' ? <PickerDialog {...props} /> : <PickerSheet {...props} />;
}

function PickerDialog({ mode, value, onSelect, onClose }: PickerProps) {
  const { t } = useLocale();

  const closeDialog = useEffectEvent((instant?: Date) => {
    if (instant) onSelect(format(instant, MODES[mode].pattern));
    onClose();
  });
  const getDialogOptions = useEffectEvent(() => ({
    value: MODES[mode].toInstant(value),
    positiveButton: { label: t('common.done') },
    negativeButton: { label: t('common.cancel') },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, instant) => closeDialog(instant),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function PickerSheet({ title, mode, value, onSelect, onClose }: PickerProps) {
  const { t, language } = useLocale();
  const { colors, colorScheme } = useTheme();
  const [instant, setInstant] = useState(() => MODES[mode].toInstant(value));

  function confirmChoice() {
    onSelect(format(instant, MODES[mode].pattern));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmChoice} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={instant}
        onValueChange={(_event, chosenInstant) => setInstant(chosenInstant)}
        locale={IOS_LOCALES[language]}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

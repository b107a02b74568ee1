import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { DateTimePickerSheet } from '@/components/calendar/DateTimePickerSheet';
import { PickerField } from '@/components/ui';
import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import { shapeDigits } from '@/domain/digits';
import { dateTimeSchema } from '@/domain/fields';
import { useLocale } from '@/hooks/useLocale';

import { useItemField, type FieldProps } from './useItemField';

interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  error?: string;
  value: string;
  setValue(value: string): void;
}

function DateTimeInput({ mode, label, error, value, setValue }: DateTimeInputProps) {
  const { t, language, formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={mode === 'date' ? formatDate(value) : shapeDigits(value, language)}
        placeholder={t('editor.form.choose')}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePickerSheet
        isOpen={isOpen}
        title={label}
        mode={mode}
        value={value}
        onSelect={setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** A `YYYY-MM-DD` date or an `HH:mm` time. The form gives it a default value. */
export function DateTimeField({ mode, ...props }: FieldProps & Pick<DateTimeInputProps, 'mode'>) {
  const field = useItemField(props);
  return <DateTimeInput {...field} mode={mode} value={String(field.value)} />;
}

/** An instant, entered as a date and a time in the device's zone. */
export function InstantField(props: FieldProps) {
  const { t } = useLocale();
  const { value, setValue, label } = useItemField(props);
  const instant = dateTimeSchema.parse(value);
  const isoDate = toLocalIsoDate(instant);
  const clockTime = format(instant, 'HH:mm');

  return (
    <>
      <DateTimeInput
        mode="date"
        label={label}
        value={isoDate}
        setValue={(date) => setValue(parseISO(`${date}T${clockTime}`))}
      />
      <DateTimeInput
        mode="time"
        label={t('editor.form.time')}
        value={clockTime}
        setValue={(time) => setValue(parseISO(`${isoDate}T${time}`))}
      />
    </>
  );
}

import { CountryPicker } from '@/components/account/CountryPicker';
import { useLocale } from '@/hooks/useLocale';

import {
  AddressField,
  ChoiceField,
  DateTimeField,
  FieldRow,
  InstantField,
  ListField,
  NumberField,
  PlainField,
  ReferenceField,
  TranslatedFields,
  useItemField,
} from '../fields';
import type { ContentForm } from './contentForm';

function CallNumberFields({ parentPath }: { parentPath: string }) {
  const country = useItemField({ name: 'country', parentPath });
  return (
    <>
      <CountryPicker
        value={String(country.value ?? '')}
        onChange={country.setValue}
        error={country.error}
      />
      <PlainField name="number" parentPath={parentPath} isPhoneNumber />
    </>
  );
}

export const stationForm: ContentForm = {
  icon: 'radio-outline',
  createDefaults: () => ({ timeZone: 'Africa/Cairo' }),
  Fields: function StationFields() {
    const { t } = useLocale();
    return (
      <>
        <TranslatedFields name="name" />
        <AddressField name="streamUrl" />
        <PlainField name="timeZone" hint={t('editor.form.timeZoneHint')} />
        <NumberField name="sortOrder" />
        <ListField
          name="callNumbers"
          newEntry={{}}
          renderEntry={(parentPath) => <CallNumberFields parentPath={parentPath} />}
        />
      </>
    );
  },
};

export const scheduleSlotForm: ContentForm = {
  icon: 'time-outline',
  createDefaults: () => ({ weekday: 0, start: '20:00', end: '21:00' }),
  Fields: function ScheduleSlotFields() {
    const { formatWeekday } = useLocale();
    return (
      <>
        <TranslatedFields name="title" />
        <ReferenceField name="stationId" target="stations" />
        <ChoiceField name="weekday" values={[0, 1, 2, 3, 4, 5, 6]} getLabel={formatWeekday} />
        <FieldRow>
          <DateTimeField name="start" mode="time" />
          <DateTimeField name="end" mode="time" />
        </FieldRow>
      </>
    );
  },
};

export const episodeForm: ContentForm = {
  icon: 'play-circle-outline',
  createDefaults: () => ({ airedAt: new Date() }),
  Fields: () => (
    <>
      <TranslatedFields name="title" />
      <ReferenceField name="stationId" target="stations" />
      <AddressField name="audioUrl" uploadTypes={['audio/']} />
      <NumberField name="durationSec" isTime />
      <InstantField name="airedAt" />
    </>
  ),
};

import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import { SPEAKER_RANKS } from '@/domain/sermons/schemas';
import { useLocale } from '@/hooks/useLocale';

import {
  AddressField,
  ChoiceField,
  DateTimeField,
  LanguageField,
  NumberField,
  ReferenceField,
  SwitchField,
  TranslatedFields,
} from '../fields';
import type { ContentForm } from './contentForm';

export const sermonForm: ContentForm = {
  icon: 'mic-outline',
  createDefaults: () => ({ lang: '', publishedAt: toLocalIsoDate(new Date()) }),
  Fields: () => (
    <>
      <TranslatedFields name="title" />
      <ReferenceField name="speakerId" target="speakers" />
      <ReferenceField name="topic" target="topics" />
      <AddressField name="audioUrl" uploadTypes={['audio/']} />
      <NumberField name="durationSec" isTime />
      <DateTimeField name="publishedAt" mode="date" />
      <ReferenceField name="seriesId" target="series" isOptional />
      <NumberField name="seriesIndex" />
      <LanguageField />
    </>
  ),
};

export const speakerForm: ContentForm = {
  icon: 'person-outline',
  createDefaults: () => ({ rank: 'priest' }),
  Fields: function SpeakerFields() {
    const { t } = useLocale();
    return (
      <>
        <TranslatedFields name="name" />
        <ChoiceField
          name="rank"
          values={SPEAKER_RANKS}
          getLabel={(value) => t(`editor.ranks.${value}`)}
        />
      </>
    );
  },
};

export const topicForm: ContentForm = {
  icon: 'pricetag-outline',
  Fields: () => <TranslatedFields name="name" />,
};

export const seriesForm: ContentForm = {
  icon: 'albums-outline',
  Fields: () => (
    <>
      <TranslatedFields name="name" />
      <SwitchField name="isBibleTeaching" />
    </>
  ),
};

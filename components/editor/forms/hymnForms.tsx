import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui';
import { CHURCH_SEASONS } from '@/domain/calendar/churchSeason';
import type { Hymn } from '@/domain/hymns/schemas';
import { alignVerses } from '@/domain/hymns/verses';
import { useLocale } from '@/hooks/useLocale';

import {
  AddressField,
  ChoiceField,
  CopticField,
  FieldRow,
  ListField,
  NumberField,
  ReferenceField,
  SwitchField,
  TranslatedFields,
} from '../fields';
import type { ContentForm } from './contentForm';

export const seasonForm: ContentForm = {
  icon: 'calendar-outline',
  createDefaults: () => ({ churchSeason: 'annual', sortOrder: 1 }),
  Fields: function SeasonFields() {
    const { t } = useLocale();
    return (
      <>
        <TranslatedFields name="name" />
        <ChoiceField
          name="churchSeason"
          values={CHURCH_SEASONS}
          getLabel={(value) => t(`calendar.seasons.${value}`)}
        />
        <NumberField name="sortOrder" />
      </>
    );
  },
};

function VerseCountNotice() {
  const { t } = useLocale();
  const { textCoptic = '', textAr = '', textEn = '' } = useWatch<Hymn>();
  const isAligned = alignVerses({ textCoptic, textAr, textEn }).every((verse) => verse.verseNumber);
  return (
    !isAligned && (
      <Banner icon="information-circle-outline" title={t('editor.form.unequalVerses')} />
    )
  );
}

export const hymnForm: ContentForm = {
  icon: 'musical-notes-outline',
  createDefaults: () => ({ inCourse: true }),
  Fields: () => (
    <>
      <TranslatedFields name="title" />
      <ReferenceField name="seasonId" target="seasons" />
      <CopticField />
      <TranslatedFields name="text" multiline />
      <VerseCountNotice />
      <AddressField name="mapUrl" uploadTypes={['image/', 'application/pdf']} />
      <NumberField name="sortOrder" />
      <SwitchField name="inCourse" />
      <ListField
        name="lessonVideoUrls"
        newEntry=""
        renderEntry={(_path, index) => (
          <AddressField name="lessonVideoUrls" index={index} uploadTypes={['video/']} />
        )}
      />
    </>
  ),
};

export const recordingForm: ContentForm = {
  icon: 'disc-outline',
  Fields: () => (
    <>
      <ReferenceField name="hymnId" target="hymns" />
      <TranslatedFields name="cantor" />
      <AddressField name="audioUrl" uploadTypes={['audio/']} />
      <ListField
        name="segments"
        newEntry={{}}
        renderEntry={(parentPath) => (
          <FieldRow>
            <NumberField name="startSec" parentPath={parentPath} isTime />
            <NumberField name="endSec" parentPath={parentPath} isTime />
            <NumberField name="firstVerse" parentPath={parentPath} />
            <NumberField name="lastVerse" parentPath={parentPath} />
          </FieldRow>
        )}
      />
    </>
  ),
};

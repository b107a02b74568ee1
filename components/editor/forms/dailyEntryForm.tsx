import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui';
import type { DailyEntry } from '@/domain/daily/schemas';
import { useLocale } from '@/hooks/useLocale';

import { FieldRow, ListField, PlainField } from '../fields';
import type { ContentForm } from './contentForm';

function DailyEntryFields() {
  const { t, formatDate, joinDetails } = useLocale();
  const [date, lang] = useWatch<DailyEntry, ['date', 'lang']>({ name: ['date', 'lang'] });
  return (
    <>
      <Banner
        icon="calendar-outline"
        title={joinDetails(formatDate(date, 'full'), t(`common.languages.${lang}`))}
        message={t('editor.daily.hint')}
      />
      <PlainField name="contemplation" multiline />
      <PlainField name="verseText" multiline />
      <PlainField name="verseRef" />
      <PlainField name="synaxarium" multiline hint={t('editor.daily.synaxariumHint')} />
      <ListField
        name="readings"
        newEntry={{}}
        renderEntry={(parentPath) => (
          <>
            <FieldRow>
              <PlainField name="service" parentPath={parentPath} />
              <PlainField name="label" parentPath={parentPath} />
            </FieldRow>
            <PlainField name="ref" parentPath={parentPath} />
            <PlainField name="text" parentPath={parentPath} multiline />
          </>
        )}
      />
    </>
  );
}

export const dailyEntryForm: ContentForm = { icon: 'sunny-outline', Fields: DailyEntryFields };

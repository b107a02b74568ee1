import { useWatch } from 'react-hook-form';

import { feedSchema } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

import { FeedStatus } from '../FeedStatus';
import {
  AddressField,
  ChoiceField,
  LanguageField,
  PlainField,
  ReferenceField,
  SectionField,
} from '../fields';
import type { ContentForm } from './contentForm';

function FeedFields() {
  const { t } = useLocale();
  const target = useWatch({ name: 'target' });
  return (
    <>
      <PlainField name="name" />
      <AddressField name="url" />
      <ChoiceField
        name="target"
        values={feedSchema.shape.target.unwrap().options}
        getLabel={(value) => t(`editor.feeds.targets.${value}`)}
      />
      {target === 'news' && <SectionField />}
      {target === 'episodes' && <ReferenceField name="stationId" target="stations" />}
      {target === 'sermons' && (
        <>
          <ReferenceField name="speakerId" target="speakers" />
          <ReferenceField name="topic" target="topics" />
          <ReferenceField name="seriesId" target="series" />
        </>
      )}
      <LanguageField />
      <PlainField name="timeZone" hint={t('editor.form.timeZoneHint')} />
    </>
  );
}

export const feedForm: ContentForm = {
  icon: 'logo-rss',
  createDefaults: () => ({
    target: 'news',
    section: 'egyptChurch',
    lang: '',
    timeZone: 'Africa/Cairo',
  }),
  Status: ({ item }) => <FeedStatus feed={feedSchema.parse(item)} />,
  Fields: FeedFields,
};

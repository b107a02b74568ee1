import { Article } from '@/components/news/Article';
import { newsItemSchema } from '@/domain/news/schemas';

import { AddressField, InstantField, LanguageField, PlainField, SectionField } from '../fields';
import type { ContentForm } from './contentForm';

export const newsItemForm: ContentForm = {
  icon: 'newspaper-outline',
  createDefaults: () => ({ section: 'egyptChurch', lang: '', publishedAt: new Date() }),
  Preview: ({ item }) => <Article item={newsItemSchema.parse(item)} />,
  Fields: () => (
    <>
      <PlainField name="title" />
      <PlainField name="body" multiline />
      <SectionField />
      <AddressField name="imageUrl" uploadTypes={['image/']} />
      <PlainField name="summary" />
      <PlainField name="sourceName" />
      <AddressField name="link" />
      <InstantField name="publishedAt" />
      <LanguageField />
    </>
  ),
};

import { MOVIE_CATEGORIES } from '@/domain/watch/schemas';
import { useLocale } from '@/hooks/useLocale';

import { AddressField, ChoiceField, NumberField, SwitchField, TranslatedFields } from '../fields';
import type { ContentForm } from './contentForm';

export const channelForm: ContentForm = {
  icon: 'tv-outline',
  createDefaults: () => ({ active: true }),
  Fields: () => (
    <>
      <TranslatedFields name="name" />
      <AddressField name="hlsUrl" />
      <AddressField name="logoUrl" uploadTypes={['image/']} />
      <SwitchField name="active" />
    </>
  ),
};

export const movieForm: ContentForm = {
  icon: 'film-outline',
  createDefaults: () => ({ category: 'saints' }),
  Fields: function MovieFields() {
    const { t } = useLocale();
    return (
      <>
        <TranslatedFields name="title" />
        <ChoiceField
          name="category"
          values={MOVIE_CATEGORIES}
          getLabel={(value) => t(`watch.categories.${value}`)}
        />
        <AddressField name="videoUrl" uploadTypes={['video/']} />
        <NumberField name="durationSec" isTime />
        <AddressField name="posterUrl" uploadTypes={['image/']} />
        <TranslatedFields name="description" multiline />
      </>
    );
  },
};

import { NumberField, TranslatedFields } from '../fields';
import type { ContentForm } from './contentForm';

export const forumForm: ContentForm = {
  icon: 'chatbubbles-outline',
  Fields: () => (
    <>
      <TranslatedFields name="title" />
      <TranslatedFields name="description" />
      <NumberField name="sortOrder" />
    </>
  ),
};

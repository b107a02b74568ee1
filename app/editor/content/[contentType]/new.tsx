import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CONTENT_FORMS } from '@/components/editor/forms';
import { ItemForm } from '@/components/editor/ItemForm';
import { NotFoundScreen } from '@/components/navigation';
import { contentTypeSchema } from '@/domain/content/contentTypes';
import { PARENT_FIELDS } from '@/domain/content/references';

export default function NewItemScreen() {
  const { parentId, target, ...params } = useLocalSearchParams<{
    contentType: string;
    parentId?: string;
    target?: string;
  }>();
  const [id] = useState(randomUUID);
  // A daily entry is opened by its date.
  const contentType = contentTypeSchema
    .exclude(['dailyEntries'])
    .safeParse(params.contentType).data;
  if (!contentType) return <NotFoundScreen />;

  const parentField = PARENT_FIELDS[contentType];
  const defaultValues = {
    ...CONTENT_FORMS[contentType].createDefaults?.(),
    ...(parentField && parentId && { [parentField]: parentId }),
    ...(target && { target }),
    id,
  };
  return <ItemForm contentType={contentType} storedItem={null} defaultValues={defaultValues} />;
}

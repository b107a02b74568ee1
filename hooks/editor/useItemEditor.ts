import { useState } from 'react';
import * as z from 'zod';

import {
  getContentSchema,
  type ContentRecord,
  type ContentType,
} from '@/domain/content/contentTypes';
import { toFormValues, toItemInput } from '@/domain/editor/formValues';
import { useLocale } from '@/hooks/useLocale';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { useSaveItem } from './useContentItem';

interface ItemEditorOptions {
  contentType: ContentType;
  storedItem: ContentRecord | null;
  /** The values of a new item. */
  defaultValues: ContentRecord;
  onSaved(item: ContentRecord): void;
}

/** The form of one catalogue item, with the server's refusals and edit conflicts. */
export function useItemEditor({
  contentType,
  storedItem,
  defaultValues,
  onSaved,
}: ItemEditorOptions) {
  const { t } = useLocale();
  const [baseItem, setBaseItem] = useState(storedItem);
  const [reloadCount, setReloadCount] = useState(0);
  const saveMutation = useSaveItem(contentType);

  const formSchema = z
    .custom<ContentRecord>()
    .transform((values): unknown => toItemInput(contentType, values))
    .pipe(getContentSchema(contentType));
  const form = useValidatedForm<ContentRecord, ContentRecord>(
    formSchema,
    toFormValues(contentType, storedItem ?? defaultValues) as { id: string },
  );

  function saveItem(item: ContentRecord, replacedItem = baseItem) {
    saveMutation.mutate(
      { item, baseItem: replacedItem },
      {
        onSuccess(result) {
          if (result.status === 'saved') onSaved(item);
          if (result.status === 'refused') {
            const { reason, field, value } = result.refusal;
            form.setError(field || 'root', { message: t(`content.refusals.${reason}`, { value }) });
          }
        },
      },
    );
  }

  const result = saveMutation.data;
  const conflict = saveMutation.isSuccess &&
    result?.status === 'conflict' && {
      wasDeleted: result.storedItem === null,
      keepOwnVersion: () => saveItem(saveMutation.variables.item, result.storedItem),
      loadStoredVersion() {
        const item = getContentSchema(contentType).parse(result.storedItem);
        setBaseItem(item);
        setReloadCount(reloadCount + 1);
        form.reset(toFormValues(contentType, item));
      },
      dismissConflict: saveMutation.reset,
    };

  return {
    form,
    saveItem,
    isSaving: saveMutation.isPending,
    saveError: saveMutation.error,
    conflict,
    reloadCount,
  };
}

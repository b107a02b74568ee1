import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { goBack, ScreenFooter, ScreenScrollView, StackScreen } from '@/components/navigation';
import { Button, FormError, OfflineBanner, Sheet } from '@/components/ui';
import type { ContentRecord, ContentType } from '@/domain/content/contentTypes';
import { useFetchFeed } from '@/hooks/editor/useFeeds';
import { UPLOAD_MUTATION_KEY } from '@/hooks/editor/useFileUpload';
import { useItemEditor } from '@/hooks/editor/useItemEditor';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLocale } from '@/hooks/useLocale';
import { getErrorMessageKey } from '@/lib/errors';
import { playCommitHaptic, showToast } from '@/lib/feedback';

import { ChildLinks } from './ChildLinks';
import { ConflictSheet } from './ConflictSheet';
import { DeleteItemButton } from './DeleteItemButton';
import { CONTENT_FORMS } from './forms';

interface ItemFormProps {
  contentType: ContentType;
  storedItem: ContentRecord | null;
  defaultValues: ContentRecord;
}

/** The screen that creates or edits an item of any content type. */
export function ItemForm(props: ItemFormProps) {
  const { contentType, storedItem } = props;
  const { Fields, Status, Preview } = CONTENT_FORMS[contentType];
  const { t } = useLocale();
  const [isFinished, setIsFinished] = useState(false);
  const [previewedItem, setPreviewedItem] = useState<ContentRecord>();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const { mutate: fetchFeed } = useFetchFeed();

  function finishEditing(message: string) {
    playCommitHaptic();
    showToast(message);
    setIsFinished(true);
  }

  const { form, saveItem, isSaving, saveError, conflict, reloadCount } = useItemEditor({
    ...props,
    onSaved(item) {
      if (contentType === 'feeds') fetchFeed(item.id);
      finishEditing(t('editor.form.saved'));
    },
  });
  const { isDirty, errors } = form.formState;

  // Leaving waits for the render that turns the discard question off.
  useDiscardConfirmation(isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  function publishPreviewedItem(item: ContentRecord) {
    setPreviewedItem(undefined);
    saveItem(item);
  }

  const footer = (
    <ScreenFooter>
      <FormError
        message={
          Object.keys(errors).length > 0 && (errors.root?.message ?? t('editor.form.checkFields'))
        }
      />
      <FormError message={saveError && t(getErrorMessageKey(saveError))} />
      <Button
        label={Preview ? t('editor.form.preview') : t('common.save')}
        isBusy={isSaving}
        disabled={isUploading}
        onPress={form.handleSubmit((item) => (Preview ? setPreviewedItem(item) : saveItem(item)))}
      />
    </ScreenFooter>
  );

  return (
    <StackScreen
      title={storedItem ? t('editor.form.edit') : t(`editor.newItem.${contentType}`)}
      actions={
        storedItem && (
          <DeleteItemButton
            contentType={contentType}
            item={storedItem}
            onDeleted={() => finishEditing(t('editor.deletion.done'))}
          />
        )
      }
      footer={footer}
    >
      <ScreenScrollView>
        <OfflineBanner />
        {storedItem && Status && <Status item={storedItem} />}
        {storedItem && <ChildLinks contentType={contentType} id={storedItem.id} />}
        <FormProvider {...form}>
          <Fields key={reloadCount} />
        </FormProvider>
      </ScreenScrollView>
      {Preview && previewedItem && (
        <Sheet
          isOpen
          title={t('editor.form.preview')}
          footer={
            <Button
              label={t('editor.form.publish')}
              onPress={() => publishPreviewedItem(previewedItem)}
            />
          }
          onClose={() => setPreviewedItem(undefined)}
        >
          <Preview item={previewedItem} />
        </Sheet>
      )}
      {conflict && <ConflictSheet {...conflict} />}
    </StackScreen>
  );
}

import { IconButton, ListGroup, ListItem, Sheet, Text } from '@/components/ui';
import type { ContentRecord, ContentType } from '@/domain/content/contentTypes';
import { getItemTitles } from '@/domain/content/editorEntry';
import { REFERENCES } from '@/domain/content/references';
import { getLocalizedTitle } from '@/domain/localization';
import { useDeleteItem } from '@/hooks/editor/useContentItem';
import { useLocale } from '@/hooks/useLocale';
import { getErrorMessageKey } from '@/lib/errors';
import { requestConfirmation, showToast } from '@/lib/feedback';

interface DeleteItemButtonProps {
  contentType: ContentType;
  item: ContentRecord;
  onDeleted(): void;
}

export function DeleteItemButton({ contentType, item, onDeleted }: DeleteItemButtonProps) {
  const { t, language } = useLocale();
  const { data, isPending, mutate, reset } = useDeleteItem(contentType);
  const usages = data?.usages ?? [];
  const ownedType = REFERENCES.find(
    ({ target, isOwned }) => target === contentType && isOwned,
  )?.source;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deletion.title', {
        title: getLocalizedTitle(getItemTitles(item), language),
      }),
      message: ownedType
        ? t('editor.deletion.messageWithParts', { parts: t(`content.types.${ownedType}`) })
        : t('editor.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutate(item.id, {
      onSuccess: (result) => result.usages.length === 0 && onDeleted(),
      onError: (error) => showToast(t(getErrorMessageKey(error))),
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('common.delete')}
        isBusy={isPending}
        onPress={confirmDeletion}
      />
      <Sheet isOpen={usages.length > 0} title={t('editor.deletion.inUseTitle')} onClose={reset}>
        <Text color="textMuted">{t('editor.deletion.inUseMessage')}</Text>
        <ListGroup>
          {usages.map(({ source, count, exampleTitle }) => (
            <ListItem
              key={source}
              title={t('editor.deletion.usage', {
                type: t(`content.types.${source}`),
                total: count,
              })}
              subtitle={t('editor.deletion.example', { title: exampleTitle })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

import { NotFoundScreen, ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner, QueryContent, SkeletonText } from '@/components/ui';
import type { ContentType } from '@/domain/content/contentTypes';
import { dailyEntrySchema } from '@/domain/daily/schemas';
import { useStoredItem } from '@/hooks/editor/useContentItem';
import { useLocale } from '@/hooks/useLocale';

import { ItemForm } from './ItemForm';

/** A day that has no entry yet opens as an empty one. */
function createEmptyItem(contentType: ContentType, id: string) {
  const [date, lang] = id.split('_');
  return contentType === 'dailyEntries'
    ? dailyEntrySchema.safeParse({ id, date, lang }).data
    : undefined;
}

export function StoredItemForm({ contentType, id }: { contentType: ContentType; id: string }) {
  const { t } = useLocale();
  const query = useStoredItem(contentType, id);

  if (query.data === undefined) {
    return (
      <StackScreen title={t(`content.types.${contentType}`)}>
        <ScreenScrollView>
          <OfflineBanner query={query} />
          <QueryContent query={query} skeleton={<SkeletonText lineCount={8} />}>
            {() => null}
          </QueryContent>
        </ScreenScrollView>
      </StackScreen>
    );
  }

  const defaultValues = query.data ?? createEmptyItem(contentType, id);
  if (!defaultValues) return <NotFoundScreen />;
  return (
    <ItemForm contentType={contentType} storedItem={query.data} defaultValues={defaultValues} />
  );
}

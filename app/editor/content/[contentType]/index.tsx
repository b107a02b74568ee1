import { router, useLocalSearchParams } from 'expo-router';

import { DayList } from '@/components/editor/DayList';
import { EntryList } from '@/components/editor/EntryList';
import { CONTENT_GROUPS } from '@/components/editor/forms';
import { NotFoundScreen, StackScreen } from '@/components/navigation';
import { Chip, ChipRow, IconButton } from '@/components/ui';
import { contentTypeSchema } from '@/domain/content/contentTypes';
import { useLocale } from '@/hooks/useLocale';

export default function ContentListScreen() {
  const { t } = useLocale();
  const { parentId, ...params } = useLocalSearchParams<{
    contentType: string;
    parentId?: string;
  }>();
  const contentType = contentTypeSchema.safeParse(params.contentType).data;
  if (!contentType) return <NotFoundScreen />;

  const title = t(`content.types.${contentType}`);
  if (contentType === 'dailyEntries') {
    return (
      <StackScreen title={title}>
        <DayList />
      </StackScreen>
    );
  }

  const group = CONTENT_GROUPS.find((types) => types.length > 1 && types.includes(contentType));
  const newItemPath = `/editor/content/${contentType}/new${parentId ? `?parentId=${parentId}` : ''}`;

  return (
    <StackScreen
      title={title}
      actions={
        <IconButton
          icon="add-circle"
          color="primary"
          size={56}
          label={t(`editor.newItem.${contentType}`)}
          onPress={() => router.push(newItemPath)}
        />
      }
      accessory={
        group &&
        !parentId && (
          <ChipRow>
            {group.map((type) => (
              <Chip
                key={type}
                label={t(`content.types.${type}`)}
                isSelected={type === contentType}
                onPress={() => router.setParams({ contentType: type })}
              />
            ))}
          </ChipRow>
        )
      }
    >
      <EntryList key={contentType} contentType={contentType} parentId={parentId} />
    </StackScreen>
  );
}

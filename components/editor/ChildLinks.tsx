import { router } from 'expo-router';

import { ListGroup, ListItem } from '@/components/ui';
import type { ContentType } from '@/domain/content/contentTypes';
import { useLocale } from '@/hooks/useLocale';

import { CONTENT_FORMS } from './forms';

const CHILD_TYPES: Partial<Record<ContentType, ContentType[]>> = {
  stations: ['scheduleSlots', 'episodes'],
  seasons: ['hymns'],
  hymns: ['recordings'],
};

/** Opens the lists of the items that belong to a station, season or hymn. */
export function ChildLinks({ contentType, id }: { contentType: ContentType; id: string }) {
  const { t } = useLocale();
  const childTypes = CHILD_TYPES[contentType];
  if (!childTypes) return null;
  return (
    <ListGroup>
      {childTypes.map((childType) => (
        <ListItem
          key={childType}
          icon={CONTENT_FORMS[childType].icon}
          title={t(`content.types.${childType}`)}
          onPress={() => router.push(`/editor/content/${childType}?parentId=${id}`)}
        />
      ))}
    </ListGroup>
  );
}

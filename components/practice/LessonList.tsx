import { useRef, useState, type ComponentProps } from 'react';
import type { ScrollView } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { EmptyState, Icon, ListGroup, ListItem } from '@/components/ui';
import { InlineVideo } from '@/components/video/InlineVideo';
import type { Hymn } from '@/domain/hymns/schemas';
import { useLocale } from '@/hooks/useLocale';

interface LessonListProps {
  hymn: Hymn;
  emptyAction: ComponentProps<typeof EmptyState>['action'];
}

/** The lesson videos in order. Only the selected one holds a native player. */
export function LessonList({ hymn, emptyAction }: LessonListProps) {
  const { t } = useLocale();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const uri = hymn.lessonVideoUrls[selectedIndex];
  const scrollViewRef = useRef<ScrollView>(null);
  const getLessonName = (index: number) => t('practice.lessons.name', { number: index + 1 });

  function selectLesson(index: number) {
    setSelectedIndex(index);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      {uri ? (
        <>
          <InlineVideo uri={uri} title={getLessonName(selectedIndex)} />
          <ListGroup>
            {hymn.lessonVideoUrls.map((_, index) => (
              <ListItem
                key={index}
                icon="videocam-outline"
                title={getLessonName(index)}
                aria-selected={index === selectedIndex}
                trailing={
                  <Icon
                    name={index === selectedIndex ? 'radio-button-on' : 'radio-button-off'}
                    color="accentForeground"
                  />
                }
                onPress={() => selectLesson(index)}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <EmptyState
          icon="videocam-outline"
          title={t('practice.lessons.emptyTitle')}
          message={t('practice.lessons.emptyMessage')}
          action={emptyAction}
        />
      )}
    </ScreenScrollView>
  );
}

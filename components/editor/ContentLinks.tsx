import { router } from 'expo-router';

import { ListGroup, ListItem } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

import { CONTENT_FORMS, CONTENT_GROUPS } from './forms';

export function ContentLinks() {
  const { t, joinDetails } = useLocale();
  return (
    <ListGroup>
      {CONTENT_GROUPS.map(([firstType, ...otherTypes]) => (
        <ListItem
          key={firstType}
          icon={CONTENT_FORMS[firstType].icon}
          title={t(`content.types.${firstType}`)}
          subtitle={
            otherTypes.length > 0 &&
            joinDetails(...otherTypes.map((type) => t(`content.types.${type}`)))
          }
          onPress={() => router.push(`/editor/content/${firstType}`)}
        />
      ))}
      <ListItem
        icon="cloud-upload-outline"
        title={t('imports.title')}
        subtitle={t('editor.home.importHint')}
        onPress={() => router.push('/editor/import')}
      />
    </ListGroup>
  );
}

import { useState, type ReactElement } from 'react';

import { IconButton, Section } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { AudioItem } from '@/lib/playback/audioItem';
import { ExpandableList } from './ExpandableList';

interface EditableSectionProps {
  title: string;
  items: AudioItem[];
  /** `removeButton` is given while the user edits the section. */
  renderItem(item: AudioItem, removeButton?: ReactElement): ReactElement;
  onRemove(item: AudioItem): void;
}

export function EditableSection({ title, items, renderItem, onRemove }: EditableSectionProps) {
  const { t, language } = useLocale();
  const [isEditing, setIsEditing] = useState(false);

  const renderRemoveButton = (item: AudioItem) => (
    <IconButton
      icon="remove-circle"
      color="danger"
      label={t('saved.removeItem', { title: item.title[language] })}
      onPress={() => onRemove(item)}
    />
  );

  return (
    <Section
      title={title}
      action={{
        label: t(isEditing ? 'common.done' : 'common.edit'),
        onPress: () => setIsEditing(!isEditing),
      }}
    >
      <ExpandableList
        items={items}
        renderItem={(item) => renderItem(item, isEditing ? renderRemoveButton(item) : undefined)}
      />
    </Section>
  );
}

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  Button,
  FormError,
  NextPageButton,
  OptionSheet,
  QueryContent,
  SearchField,
  SkeletonRows,
  Text,
} from '@/components/ui';
import type { ContentType } from '@/domain/content/contentTypes';
import { getLocalizedTitle } from '@/domain/localization';
import { foldText } from '@/domain/search/foldText';
import { useSaveItem } from '@/hooks/editor/useContentItem';
import { useEditorEntries } from '@/hooks/editor/useEditorEntries';
import { useLocale } from '@/hooks/useLocale';
import { getErrorMessageKey } from '@/lib/errors';

const TYPES_ADDED_BY_NAME: ContentType[] = ['speakers', 'topics', 'series'];

interface ReferenceSheetProps {
  title: string;
  target: ContentType;
  selectedId: string;
  isOptional?: boolean;
  onSelect(id: string): void;
  onClose(): void;
}

/** Searches the items of one type. A speaker, topic or series can be added without leaving the form. */
export function ReferenceSheet({
  title,
  target,
  selectedId,
  isOptional,
  onSelect,
  onClose,
}: ReferenceSheetProps) {
  const { t, language } = useLocale();
  const [searchText, setSearchText] = useState('');
  const [newId] = useState(randomUUID);
  const query = useEditorEntries(target, searchText);
  const saveMutation = useSaveItem(target);

  const name = searchText.trim();
  const options = (query.data ?? []).map((entry) => ({
    value: entry.itemId,
    label: getLocalizedTitle(entry, language),
  }));
  const isAddable = TYPES_ADDED_BY_NAME.includes(target);
  const isNewName = name !== '' && !options.some(({ label }) => foldText(label) === foldText(name));

  function addItem() {
    saveMutation.mutate(
      { item: { id: newId, name }, baseItem: null },
      {
        onSuccess() {
          onSelect(newId);
          onClose();
        },
      },
    );
  }

  const footer = (
    <>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {() =>
          options.length === 0 && (
            <Text color="textMuted">
              {isAddable ? t('editor.form.typeToAdd') : t('editor.list.noMatches.title')}
            </Text>
          )
        }
      </QueryContent>
      <NextPageButton query={query} />
      <FormError message={saveMutation.error && t(getErrorMessageKey(saveMutation.error))} />
      {isAddable && isNewName && (
        <Button
          icon="add"
          label={t('editor.form.addNamed', { name })}
          isBusy={saveMutation.isPending}
          onPress={addItem}
        />
      )}
    </>
  );

  return (
    <OptionSheet
      isOpen
      title={title}
      header={
        <SearchField
          label={t('editor.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={footer}
      options={isOptional ? [{ value: '', label: t('editor.form.none') }, ...options] : options}
      value={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

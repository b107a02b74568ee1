import { router } from 'expo-router';
import { useState } from 'react';

import { PagedList } from '@/components/navigation';
import { EmptyState, ListItem, SearchField } from '@/components/ui';
import type { ContentType } from '@/domain/content/contentTypes';
import type { EditorEntry } from '@/domain/content/editorEntry';
import { shapeDigits } from '@/domain/digits';
import { getLocalizedTitle } from '@/domain/localization';
import { useEditorEntries } from '@/hooks/editor/useEditorEntries';
import { useLocale } from '@/hooks/useLocale';

import { CONTENT_FORMS } from './forms';

function EntryRow({ contentType, entry }: { contentType: ContentType; entry: EditorEntry }) {
  const { t, language, formatDate, formatDuration, formatWeekday, joinDetails } = useLocale();
  const {
    section,
    category,
    rank,
    weekday,
    start,
    end,
    durationSec,
    active,
    inCourse,
    ...details
  } = entry.details;
  const date = details.publishedAt ?? details.airedAt ?? details.date;

  const facts = [
    section && t(`news.sections.${section}`),
    category && t(`watch.categories.${category}`),
    rank && t(`editor.ranks.${rank}`),
    weekday !== undefined && formatWeekday(weekday),
    start && shapeDigits(`${start} – ${end}`, language),
    date && formatDate(date),
    durationSec !== undefined && formatDuration(durationSec),
    active === false && t('editor.list.hidden'),
    inCourse && t('editor.fields.inCourse'),
  ];

  return (
    <ListItem
      icon={CONTENT_FORMS[contentType].icon}
      title={getLocalizedTitle(entry, language)}
      titleLineCount={2}
      subtitle={facts.some(Boolean) && joinDetails(...facts)}
      onPress={() => router.push(`/editor/content/${contentType}/${entry.itemId}`)}
    />
  );
}

/** The searchable list of one content type. */
export function EntryList({
  contentType,
  parentId,
}: {
  contentType: ContentType;
  parentId?: string;
}) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const query = useEditorEntries(contentType, searchText, parentId);

  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      title={t('editor.list.noMatches.title')}
      message={t('editor.list.noMatches.message')}
    />
  ) : (
    <EmptyState
      icon={CONTENT_FORMS[contentType].icon}
      title={t('editor.list.empty.title')}
      message={t('editor.list.empty.message')}
      action={{
        label: t('imports.title'),
        onPress: () => router.push(`/editor/import?contentType=${contentType}`),
      }}
    />
  );

  return (
    <PagedList
      query={query}
      items={query.data}
      header={
        <SearchField
          label={t('editor.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      renderItem={(entry) => <EntryRow contentType={contentType} entry={entry} />}
      empty={emptyState}
    />
  );
}

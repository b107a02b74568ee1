import { router } from 'expo-router';
import { useState } from 'react';

import { ScreenScrollView } from '@/components/navigation';
import {
  Card,
  CardLabel,
  ListGroup,
  ListItem,
  OfflineBanner,
  OptionSheet,
  PickerField,
  Section,
  Tag,
  TagRow,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { contentTypeSchema, type ContentType } from '@/domain/content/contentTypes';
import { IMPORT_FORMATS, type ImportColumn } from '@/domain/imports/formats';
import { useLocale } from '@/hooks/useLocale';
import { shareContent } from '@/lib/share';

interface ImportSourcesProps {
  contentType: ContentType;
  onChangeContentType(contentType: ContentType): void;
}

function ColumnTags({ label, columns }: { label: string; columns: ImportColumn[] }) {
  return (
    <>
      <CardLabel label={label} />
      <TagRow>
        {columns.map(({ name, isRequired }) => (
          <Tag key={name} label={name} color={isRequired ? 'text' : 'textMuted'} />
        ))}
      </TagRow>
    </>
  );
}

/** The first step of an import: what to import, its columns and its template. */
export function ImportSources({ contentType, onChangeContentType }: ImportSourcesProps) {
  const { t } = useLocale();
  const { publicBaseUrl } = useServices();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const { columns } = IMPORT_FORMATS[contentType];

  return (
    <ScreenScrollView>
      <OfflineBanner />
      <Section title={t('imports.spreadsheet')}>
        <PickerField
          label={t('imports.contentType')}
          valueText={t(`content.types.${contentType}`)}
          placeholder={t('editor.form.choose')}
          onPress={() => setIsTypeSheetOpen(true)}
        />
        <ListGroup>
          <ListItem
            icon="share-outline"
            title={t('imports.shareTemplate')}
            subtitle={t('imports.shareTemplateHint')}
            onPress={() =>
              shareContent({ message: `${publicBaseUrl}/templates/${contentType}.csv` })
            }
          />
        </ListGroup>
        <Card>
          <ColumnTags
            label={t('imports.requiredColumns')}
            columns={columns.filter(({ isRequired }) => isRequired)}
          />
          <ColumnTags
            label={t('imports.optionalColumns')}
            columns={columns.filter(({ isRequired }) => !isRequired)}
          />
        </Card>
      </Section>
      <Section title={t('imports.otherSources')}>
        <ListGroup>
          <ListItem
            icon="mic-outline"
            title={t('imports.podcastSermons')}
            subtitle={t('imports.podcastHint')}
            onPress={() => router.push('/editor/content/feeds/new?target=sermons')}
          />
          <ListItem
            icon="radio-outline"
            title={t('imports.podcastEpisodes')}
            subtitle={t('imports.podcastHint')}
            onPress={() => router.push('/editor/content/feeds/new?target=episodes')}
          />
          <ListItem
            icon="book-outline"
            title={t('imports.readings')}
            subtitle={t('imports.readingsHint')}
            onPress={() => router.push('/editor/readings')}
          />
        </ListGroup>
      </Section>
      <OptionSheet
        isOpen={isTypeSheetOpen}
        title={t('imports.contentType')}
        options={contentTypeSchema.options.map((value) => ({
          value,
          label: t(`content.types.${value}`),
        }))}
        value={contentType}
        onSelect={onChangeContentType}
        onClose={() => setIsTypeSheetOpen(false)}
      />
    </ScreenScrollView>
  );
}

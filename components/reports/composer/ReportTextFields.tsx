import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type ReportFields } from '@/domain/reports/schemas';
import { useLocale } from '@/hooks/useLocale';

export function ReportTextFields({ control }: { control: Control<ReportFields> }) {
  const { t } = useLocale();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('reports.composer.fields.title')}
        lengthLimit={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('reports.composer.fields.body')}
        lengthLimit={MAX_BODY_LENGTH}
        multiline
        style={styles.body}
      />
      <FormTextField
        control={control}
        name="place"
        label={t('reports.composer.fields.place')}
        placeholder={t('reports.composer.optional')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 92 },
});

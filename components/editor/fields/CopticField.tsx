import { Card, CardLabel, Text, TextField } from '@/components/ui';
import { TEXT_VARIANTS } from '@/constants/typography';
import { convertLegacyCoptic, isLegacyCoptic } from '@/domain/hymns/legacyFont';
import { useLocale } from '@/hooks/useLocale';

import { useItemField } from './useItemField';

/** Previews text in the legacy "CS" font as the Unicode that will be saved. */
export function CopticField() {
  const { t } = useLocale();
  const { value, setValue, ...field } = useItemField({ name: 'textCoptic' });
  const text = String(value ?? '');

  return (
    <>
      <TextField
        {...field}
        multiline
        hint={t('editor.form.versesHint')}
        autoCorrect={false}
        value={text}
        onChangeText={setValue}
        style={{ fontFamily: TEXT_VARIANTS.coptic.ltr.fontFamily }}
      />
      {isLegacyCoptic(text) && (
        <Card isHighlighted>
          <CardLabel label={t('editor.form.legacyCoptic')} />
          <Text variant="coptic" align="content" numberOfLines={8}>
            {convertLegacyCoptic(text)}
          </Text>
        </Card>
      )}
    </>
  );
}

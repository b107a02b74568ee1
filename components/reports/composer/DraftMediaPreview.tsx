import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/hooks/useLocale';
import type { DraftMedia } from '@/lib/reports/drafts';

import { AudioClip } from '../media/AudioClip';
import { ReportMedia } from '../media/ReportMedia';

export function DraftMediaPreview({ media, onRemove }: { media: DraftMedia; onRemove(): void }) {
  const { t, formatFileSize, formatPosition, joinDetails } = useLocale();
  const uri = useServices().documentDirectoryUri + media.fileName;
  const { type, durationSec, levels, byteCount } = media;
  const removeButton = (
    <IconButton
      icon="trash-outline"
      color="textMuted"
      label={t('reports.composer.remove.label')}
      onPress={onRemove}
    />
  );

  if (type === 'audio') {
    return <AudioClip uri={uri} durationSec={durationSec} levels={levels} action={removeButton} />;
  }
  return (
    <Card style={styles.card}>
      <ReportMedia uri={uri} media={{ mediaType: type }} />
      <View style={styles.row}>
        <Icon name="shield-checkmark" size={20} color="success" />
        <View style={styles.texts}>
          <Text variant="captionStrong" color="success">
            {t('reports.composer.metadataRemoved')}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              durationSec !== undefined && formatPosition(durationSec),
              formatFileSize(byteCount),
            )}
          </Text>
        </View>
        {removeButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.sm },
  texts: { flex: 1 },
});

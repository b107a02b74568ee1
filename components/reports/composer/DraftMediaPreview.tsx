import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/brand';
import { IconButton, ListGroup, ListItem, Sheet, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/hooks/useLocale';
import type { DraftMedia } from '@/lib/reports/drafts';

import { AudioClip } from '../media/AudioClip';
import { ReportMedia } from '../media/ReportMedia';

/** One row, so that the name switch below it stays in view. Pressing it opens the full media. */
export function DraftMediaPreview({ media, onRemove }: { media: DraftMedia; onRemove(): void }) {
  const { t, formatFileSize, formatPosition, joinDetails } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
  const title = t(`reports.composer.preview.${type}`);
  return (
    <>
      <ListGroup>
        <ListItem
          leading={
            <Artwork
              id={uri}
              gradient="annual"
              size={64}
              icon={type === 'video' ? 'play' : 'image'}
            >
              {type === 'photo' && (
                <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
              )}
            </Artwork>
          }
          title={title}
          subtitle={joinDetails(
            durationSec !== undefined && formatPosition(durationSec),
            formatFileSize(byteCount),
            t('reports.composer.locationRemoved'),
          )}
          action={removeButton}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <ReportMedia uri={uri} media={{ mediaType: type }} />
        <Text variant="secondary" color="textMuted">
          {t('reports.composer.privacyNote')}
        </Text>
      </Sheet>
    </>
  );
}

import { useState } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';

import { RecorderCard } from '@/components/media/RecorderCard';
import { ListGroup, ListItem } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_MEDIA_DURATION_SEC, type MediaType } from '@/domain/reports/mediaLimits';
import type { MediaCapture } from '@/hooks/reports/useMediaCapture';
import { useLocale } from '@/hooks/useLocale';
import { requestConfirmation } from '@/lib/feedback';
import type { DraftMedia } from '@/lib/reports/drafts';
import type { PickedMediaType } from '@/lib/reports/pickMedia';
import { DraftMediaPreview } from './DraftMediaPreview';
import { MediaSourceSheet } from './MediaSourceSheet';
import { MediaTypeButtons } from './MediaTypeButtons';

export function MediaField({ media, capture }: { media?: DraftMedia; capture: MediaCapture }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [sourceSheetType, setSourceSheetType] = useState<PickedMediaType>();
  const { recorder, pendingType } = capture;

  // What the camera or the recorder made exists nowhere else, so losing it needs a confirmation.
  function confirmLoss(action: 'replace' | 'remove') {
    return requestConfirmation({
      title: t(`reports.composer.${action}.title`),
      message: t(`reports.composer.${action}.message`),
      confirmLabel: t(`reports.composer.${action}.confirm`),
      isDestructive: true,
    });
  }

  async function selectType(type: MediaType) {
    if (pendingType || (media && !(await confirmLoss('replace')))) return;
    Keyboard.dismiss();
    if (type === 'audio') capture.recordAudio();
    else setSourceSheetType(type);
  }

  async function removeMedia() {
    if (await confirmLoss('remove')) capture.removeMedia();
  }

  return (
    <>
      <MediaTypeButtons selectedType={pendingType ?? media?.type} onSelect={selectType} />
      {recorder.isRecording && (
        <RecorderCard recorder={recorder} maxDurationSec={MAX_MEDIA_DURATION_SEC} />
      )}
      {pendingType && !recorder.isRecording && (
        <ListGroup>
          <ListItem
            aria-busy
            leading={<ActivityIndicator color={colors.accent} />}
            title={t('reports.composer.preparing')}
          />
        </ListGroup>
      )}
      {media && !pendingType && <DraftMediaPreview media={media} onRemove={removeMedia} />}

      {sourceSheetType && (
        <MediaSourceSheet
          type={sourceSheetType}
          onSelect={(source) => capture.pickMedia(sourceSheetType, source)}
          onClose={() => setSourceSheetType(undefined)}
        />
      )}
    </>
  );
}

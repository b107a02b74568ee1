import { DownloadButton } from '@/components/downloads/DownloadButton';
import { PlayButton } from '@/components/playback/PlayButton';
import { ListItem } from '@/components/ui';
import type { Hymn, Recording } from '@/domain/hymns/schemas';
import { useLocale } from '@/hooks/useLocale';
import { buildRecordingItem, getCantorName } from '@/lib/hymns/mediaItems';

export function RecordingRow({ hymn, recording }: { hymn: Hymn; recording: Recording }) {
  const { t, language } = useLocale();
  const item = buildRecordingItem(hymn, recording);
  const hasVerses = recording.segments.some((segment) => segment.firstVerse !== undefined);

  return (
    <ListItem
      leading={<PlayButton item={item} variant="tinted" />}
      title={getCantorName(recording, language)}
      subtitle={hasVerses ? t('hymns.followsVerses') : undefined}
      action={<DownloadButton item={item} />}
    />
  );
}

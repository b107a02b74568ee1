import { Icon, ProgressRing } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import type { DownloadState } from '@/hooks/downloads/useDownload';

const SIZE = 24;

const STATUS_ICONS = {
  none: { name: 'arrow-down-circle-outline' },
  queued: { name: 'time-outline' },
  waitingForWifi: { name: 'time-outline' },
  waitingForConnection: { name: 'time-outline' },
  completed: { name: 'checkmark-circle', color: 'accentForeground' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

interface DownloadIconProps {
  download: DownloadState;
  /** For the statuses that have no colour of their own. */
  color?: ColorToken;
}

export function DownloadIcon({ download, color = 'textMuted' }: DownloadIconProps) {
  if (download.status !== 'downloading') {
    return <Icon size={SIZE} color={color} {...STATUS_ICONS[download.status]} />;
  }

  return (
    <ProgressRing
      aria-hidden
      fraction={download.fraction}
      size={SIZE}
      strokeWidth={2}
      color="accentForeground"
      trackColor="border"
    >
      <Icon name="stop" size={9} color="accentForeground" />
    </ProgressRing>
  );
}

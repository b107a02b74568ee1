import type { IconName } from '@/components/ui';
import type { MediaType } from '@/domain/reports/mediaLimits';

export const MEDIA_ICONS: Record<MediaType, IconName> = {
  photo: 'camera-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
};

import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import type { DownloadState } from '@/hooks/downloads/useDownload';

const SIZE = 24;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 9.5, strokeWidth: 2, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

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
  const { colors } = useTheme();
  if (download.status !== 'downloading') {
    return <Icon size={SIZE} color={color} {...STATUS_ICONS[download.status]} />;
  }

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.accentForeground}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * download.fraction, RING_LENGTH]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Icon name="stop" size={9} color="accentForeground" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});

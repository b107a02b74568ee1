import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { ReportState } from '@/domain/reports/schemas';
import { useTransfer } from '@/hooks/reports/useDrafts';
import { useLocale } from '@/hooks/useLocale';
import type { Draft } from '@/lib/reports/drafts';

type Status = ReportState | 'draft' | 'failed' | 'queued' | 'uploading';

export const STATUS_APPEARANCES: Record<Status, { icon: IconName; color: ColorToken }> = {
  draft: { icon: 'create-outline', color: 'textMuted' },
  failed: { icon: 'alert-circle', color: 'danger' },
  queued: { icon: 'hourglass-outline', color: 'accentForeground' },
  uploading: { icon: 'cloud-upload', color: 'accentForeground' },
  submitted: { icon: 'time', color: 'accentForeground' },
  published: { icon: 'checkmark-circle', color: 'success' },
  rejected: { icon: 'close-circle', color: 'danger' },
  withdrawn: { icon: 'remove-circle', color: 'textMuted' },
  unpublished: { icon: 'eye-off', color: 'textMuted' },
};

export function StatusLabel({ status }: { status: Status }) {
  const { t } = useLocale();
  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {t(`reports.statuses.${status}`)}
      </Text>
    </View>
  );
}

export function DraftStatusLabel({ draft }: { draft: Draft }) {
  const transfer = useTransfer(draft.id);
  if (draft.isQueued) return <StatusLabel status={transfer ? 'uploading' : 'queued'} />;
  return <StatusLabel status={draft.failure ? 'failed' : 'draft'} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});

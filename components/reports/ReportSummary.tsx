import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { MediaType } from '@/domain/reports/mediaLimits';

import { MEDIA_ICONS } from './mediaIcons';

interface ReportSummaryProps {
  id: string;
  title: string;
  mediaType?: MediaType;
  /** Follows the status, such as the age or the size. */
  detail?: string;
}

/** The head of a card in "My reports". Its child is the status label. */
export function ReportSummary({
  id,
  title,
  mediaType,
  detail,
  children,
}: PropsWithChildren<ReportSummaryProps>) {
  return (
    <View style={styles.row}>
      <Artwork
        id={id}
        size={52}
        icon={mediaType ? MEDIA_ICONS[mediaType] : 'document-text-outline'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.details}>
          {children}
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { ListGroup } from './ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height, borderRadius = radius.sm }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceMuted }} />;
}

/** The shape of a paragraph. */
export function SkeletonText({ lineCount = 6 }: { lineCount?: number }) {
  return (
    <View style={styles.paragraph}>
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} height={16} width={index === lineCount - 1 ? '55%' : '100%'} />
      ))}
    </View>
  );
}

/** The shape of a `ListGroup` of rows with artwork. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.rowTexts}>
            <Skeleton height={16} width={index % 2 === 0 ? '80%' : '60%'} />
            <Skeleton height={12} width="40%" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowTexts: { flex: 1, gap: spacing.sm },
});

import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonRows, SkeletonText } from '@/components/ui';
import { spacing } from '@/constants/layout';

export function EntrySkeleton() {
  return (
    <View style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="35%" height={12} />
        <SkeletonText lineCount={4} />
      </Card>
      <Skeleton width="30%" height={22} />
      <SkeletonRows rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl },
});

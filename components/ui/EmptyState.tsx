import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button } from './Button';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that names the cause. */
  message: string;
  action?: { label: string; onPress(): void };
}

/** The empty or error state of a screen or list. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconBadge name={icon} size={72} />
      <Text variant="section" align="center" role="heading">
        {title}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xxl },
  action: { minWidth: 170, marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});

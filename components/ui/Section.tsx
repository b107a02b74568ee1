import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Applies the user's reading text size to `title`. */
  isResizable?: boolean;
  action?: { label: string; onPress(): void };
}

export function Section({ title, isResizable, action, children }: PropsWithChildren<SectionProps>) {
  return (
    <View>
      <View style={styles.header}>
        <Text variant="section" role="heading" isResizable={isResizable} style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color="accentForeground" align="end">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.xs,
  },
  title: { flex: 1 },
  action: { justifyContent: 'center' },
  content: { gap: spacing.md },
});

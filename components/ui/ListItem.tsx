import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/constants/layout';

import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListItemProps extends AccessibilityProps {
  title: ReactNode;
  subtitle?: ReactNode;
  titleLineCount?: number;
  /** An icon in a tinted circle. Use `leading` for artwork. */
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, which a screen reader can reach by itself. */
  action?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListItem({
  title,
  subtitle,
  titleLineCount,
  icon,
  leading,
  trailing,
  action,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListItemProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  const content = (
    <>
      {icon && <IconBadge name={icon} color={isDestructive ? 'danger' : undefined} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeAction: { paddingEnd: spacing.xs },
  texts: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
});

import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a grouped list, so that a virtualized list can draw the same card. */
export function ListCell({ isFirst, isLast, children }: PropsWithChildren<ListCellProps>) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
      {!isLast && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </View>
  );
}

/** Draws its children as the rows of one card. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderStartWidth: 1, borderEndWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
  divider: { height: 1, marginHorizontal: spacing.lg },
});

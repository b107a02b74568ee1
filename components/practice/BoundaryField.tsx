import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components/ui';
import { LEFT_TO_RIGHT, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

interface BoundaryFieldProps {
  boundary: 'start' | 'end';
  player: SegmentPlayer;
  valueSec: number | undefined;
  onChange(valueSec: number): void;
}

/** Takes one end of a segment from the player's position, and corrects it by whole seconds. */
export function BoundaryField({ boundary, player, valueSec, onChange }: BoundaryFieldProps) {
  const { t, formatPosition } = useLocale();
  const isUnset = valueSec === undefined;

  function setValue(positionSec: number) {
    onChange(Math.max(0, Math.round(positionSec * 10) / 10));
  }

  return (
    <Card isHighlighted={!isUnset} style={styles.field}>
      <View style={[styles.stepper, LEFT_TO_RIGHT]}>
        <IconButton
          icon="remove"
          label={t(`practice.loop.${boundary}.earlier`)}
          disabled={isUnset}
          onPress={() => setValue((valueSec ?? 0) - 1)}
        />
        <Text
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {isUnset ? '–:––' : formatPosition(valueSec)}
        </Text>
        <IconButton
          icon="add"
          label={t(`practice.loop.${boundary}.later`)}
          disabled={isUnset}
          onPress={() => setValue((valueSec ?? 0) + 1)}
        />
      </View>
      <Button
        isCompact
        variant={isUnset ? 'primary' : 'plain'}
        label={t(`practice.loop.${boundary}.mark`)}
        onPress={() => setValue(player.getPositionSec())}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: 0, padding: 0 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  button: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});

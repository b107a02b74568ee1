import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { LEFT_TO_RIGHT, radius, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

interface SkipButtonProps {
  offsetSec: number;
  label: string;
  onSkip(offsetSec: number): void;
}

function SkipButton({ offsetSec, label, onSkip }: SkipButtonProps) {
  const { formatNumber } = useLocale();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onSkip(offsetSec)}
      style={[styles.skipButton, { backgroundColor: colors.accentSurface }]}
    >
      <Text
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.skipLabel}
      >
        {(offsetSec < 0 ? '−' : '+') + formatNumber(Math.abs(offsetSec))}
      </Text>
    </Touchable>
  );
}

/** The row around a play button. A live stream has no `onSkip`, and so no skip buttons. */
export function SkipControls({
  onSkip,
  children,
}: PropsWithChildren<{ onSkip?(offsetSec: number): void }>) {
  const { t } = useLocale();

  return (
    <View style={[styles.row, LEFT_TO_RIGHT]}>
      {onSkip && <SkipButton offsetSec={-15} label={t('playback.skipBack')} onSkip={onSkip} />}
      {children}
      {onSkip && <SkipButton offsetSec={30} label={t('playback.skipForward')} onSkip={onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
  skipButton: { justifyContent: 'center', width: 56, height: 56, borderRadius: radius.full },
  skipLabel: { writingDirection: 'ltr' },
});

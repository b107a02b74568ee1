import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatternedGradient } from '@/components/brand';
import { Text } from '@/components/ui';
import { SEASON_GRADIENTS } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import type { Season } from '@/domain/hymns/schemas';

const MAX_HEADLINE_LENGTH = 26;

interface SeasonCardProps {
  season: Season | undefined;
  label?: string;
  title: string;
  trailing?: ReactNode;
}

/** A heading on the gradient of a season. */
export function SeasonCard({
  season,
  label,
  title,
  trailing,
  children,
}: PropsWithChildren<SeasonCardProps>) {
  return (
    <PatternedGradient
      gradient={SEASON_GRADIENTS[season?.churchSeason ?? 'annual']}
      style={styles.card}
    >
      <View style={styles.content}>
        <View>
          {Boolean(label) && (
            <Text variant="captionStrong" color="accentForeground">
              {label}
            </Text>
          )}
          <Text
            variant={title.length > MAX_HEADLINE_LENGTH ? 'section' : 'headline'}
            role="heading"
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
      {trailing}
    </PatternedGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.lg,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});

import { useWindowDimensions, View } from 'react-native';

import { ShowReminderButton } from '@/components/reminders/ShowReminderButton';
import { ListItem, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { getLocalizedTitle } from '@/domain/localization';
import type { Broadcast } from '@/domain/radio/schedule';
import { useLocale } from '@/hooks/useLocale';
import { formatTimeInZone } from '@/lib/radio/formatClockTime';

const TIME_COLUMN_WIDTH = 46;

interface BroadcastItemProps {
  broadcast: Broadcast;
  timeZone: string;
  isOnAir: boolean;
}

export function BroadcastItem({ broadcast, timeZone, isOnAir }: BroadcastItemProps) {
  const { t, language, formatDuration, joinDetails } = useLocale();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { slot, startsAt, endsAt } = broadcast;
  const title = getLocalizedTitle(slot, language);
  const durationSec = (endsAt.getTime() - startsAt.getTime()) / 1000;
  const time = formatTimeInZone(startsAt, timeZone, language);
  const subtitle = isOnAir ? t('radio.onAirNow') : formatDuration(durationSec);

  return (
    <View style={isOnAir && { backgroundColor: colors.accentSurface }}>
      <ListItem
        accessible
        aria-label={joinDetails(time, title, subtitle)}
        leading={
          <Text
            variant="label"
            color={isOnAir ? 'accentForeground' : 'textMuted'}
            style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}
          >
            {time}
          </Text>
        }
        title={title}
        subtitle={subtitle}
        action={<ShowReminderButton slotId={slot.id} title={title} />}
      />
    </View>
  );
}

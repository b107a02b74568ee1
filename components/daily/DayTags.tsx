import { StyleSheet } from 'react-native';

import { Tag, TagRow } from '@/components/ui';
import type { LiturgicalDay } from '@/domain/calendar/liturgicalDay';
import { useLocale } from '@/hooks/useLocale';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'] as const;

/** The feast or season, the fast and the tune of a day. */
export function DayTags({ day }: { day: LiturgicalDay }) {
  const { t } = useLocale();
  const { eventIds, season, seasonWeek, fast, isFishAllowed, tune } = day;
  const weekOrdinal = seasonWeek && ORDINALS[seasonWeek - 1];
  const hasEvent = eventIds.length > 0;
  // The annual days and Kiahk are already named by their tunes.
  const isSeasonShown = !hasEvent && season !== 'annual' && season !== 'kiahk';

  const labels = [
    ...eventIds.map((eventId) => t(`calendar.events.${eventId}`)),
    isSeasonShown && t(`calendar.seasons.${season}`),
    fast && t(`calendar.fasts.${fast}`),
    !hasEvent && weekOrdinal && t(`calendar.seasonWeeks.${weekOrdinal}`),
    fast ? isFishAllowed && t('calendar.fishAllowed') : t('calendar.noFast'),
    t(`calendar.tunes.${tune}`),
  ].filter((label) => typeof label === 'string');

  return (
    <TagRow style={styles.row}>
      {/* A fast has the same name as its season and its first day. */}
      {[...new Set(labels)].map((label) => (
        <Tag key={label} label={label} />
      ))}
    </TagRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});

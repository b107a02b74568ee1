import { useState } from 'react';

import { DateTimePickerSheet } from '@/components/calendar/DateTimePickerSheet';
import {
  Banner,
  Button,
  FormError,
  ListGroup,
  ListItem,
  ProgressBar,
  Section,
  Text,
} from '@/components/ui';
import { addDays, countDaysBetween } from '@/domain/calendar/isoDate';
import { FILLED_DAY_COUNT } from '@/domain/lectionary/contracts';
import { useToday } from '@/hooks/calendar/useToday';
import { useRangeFill } from '@/hooks/lectionary/useRangeFill';
import { useLocale } from '@/hooks/useLocale';
import { getErrorMessageKey } from '@/lib/errors';

const BOUNDS = ['firstDay', 'lastDay'] as const;
type Bound = (typeof BOUNDS)[number];

export function RangeFillForm() {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { mutation, progress } = useRangeFill();
  const [dates, setDates] = useState({ firstDay: today, lastDay: addDays(today, 364) });
  const [editedBound, setEditedBound] = useState<Bound>();
  const dayCount = countDaysBetween(dates.firstDay, dates.lastDay) + 1;
  const changedDayCount = mutation.data?.changedDayCount;

  return (
    <Section title={t('lectionary.fill.title')}>
      <Text variant="secondary" color="textMuted">
        {t('lectionary.fill.description', { dayCount: FILLED_DAY_COUNT })}
      </Text>
      <ListGroup>
        {BOUNDS.map((bound) => (
          <ListItem
            key={bound}
            icon="calendar-outline"
            title={t(`lectionary.fill.${bound}`)}
            subtitle={formatDate(dates[bound], 'full')}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </ListGroup>
      <FormError message={dayCount < 1 && t('validation.reasons.endBeforeStart')} />
      <FormError message={mutation.error && t(getErrorMessageKey(mutation.error))} />
      {mutation.isPending && <ProgressBar fraction={progress} label={t('lectionary.fill.title')} />}
      {changedDayCount !== undefined && (
        <Banner
          icon="checkmark-circle-outline"
          title={
            changedDayCount === 0
              ? t('lectionary.fill.unchanged')
              : t('lectionary.fill.updated', { count: changedDayCount })
          }
        />
      )}
      <Button
        label={t('lectionary.fill.submit')}
        isBusy={mutation.isPending}
        disabled={dayCount < 1}
        onPress={() => mutation.mutate({ startDate: dates.firstDay, dayCount })}
      />
      {editedBound && (
        <DateTimePickerSheet
          isOpen
          title={t(`lectionary.fill.${editedBound}`)}
          mode="date"
          value={dates[editedBound]}
          onSelect={(date) => setDates({ ...dates, [editedBound]: date })}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </Section>
  );
}

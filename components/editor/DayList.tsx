import { router } from 'expo-router';
import { useState } from 'react';

import { DateTimePickerSheet } from '@/components/calendar/DateTimePickerSheet';
import { ScreenScrollView } from '@/components/navigation';
import { ListGroup, ListItem, PickerField, SegmentedControl } from '@/components/ui';
import { formatCopticDay, toCopticDate } from '@/domain/calendar/copticDate';
import { listDates } from '@/domain/calendar/isoDate';
import { getDailyEntryId } from '@/domain/daily/schemas';
import { LANGUAGES } from '@/domain/fields';
import { useToday } from '@/hooks/calendar/useToday';
import { useLocale } from '@/hooks/useLocale';

const LISTED_DAY_COUNT = 14;

/** Daily entries are listed as a calendar, because a day can be written whether or not it exists. */
export function DayList() {
  const { t, language, formatDate } = useLocale();
  const [startDate, setStartDate] = useState(useToday());
  const [entryLanguage, setEntryLanguage] = useState(language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ScreenScrollView>
      <ListGroup>
        <ListItem
          icon="book-outline"
          title={t('imports.readings')}
          subtitle={t('imports.readingsHint')}
          onPress={() => router.push('/editor/readings')}
        />
      </ListGroup>
      <SegmentedControl
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={entryLanguage}
        onChange={setEntryLanguage}
      />
      <PickerField
        icon="calendar-outline"
        label={t('editor.daily.startDate')}
        valueText={formatDate(startDate)}
        placeholder={t('editor.form.choose')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ListGroup>
        {listDates(startDate, LISTED_DAY_COUNT).map((isoDate) => (
          <ListItem
            key={isoDate}
            title={formatDate(isoDate, 'weekdayAndDate')}
            subtitle={formatCopticDay(toCopticDate(isoDate), language)}
            onPress={() =>
              router.push(`/editor/content/dailyEntries/${getDailyEntryId(isoDate, entryLanguage)}`)
            }
          />
        ))}
      </ListGroup>
      <DateTimePickerSheet
        isOpen={isPickerOpen}
        title={t('editor.daily.startDate')}
        mode="date"
        value={startDate}
        onSelect={setStartDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScreenScrollView>
  );
}

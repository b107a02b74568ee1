import { router } from 'expo-router';
import { useState } from 'react';

import { Button, ListGroup, ListItem, Section, Text } from '@/components/ui';
import { getDailyEntryId } from '@/domain/daily/schemas';
import type { MissingPassage } from '@/domain/lectionary/status';
import { useLocale } from '@/hooks/useLocale';

const PAGE_SIZE = 20;

/** Each row opens its day's entry, where an editor can paste the text. */
export function MissingPassages({ passages }: { passages: MissingPassage[] }) {
  const { t, formatDate, joinDetails } = useLocale();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (passages.length === 0) return null;

  return (
    <Section title={t('lectionary.missing.title')}>
      <Text variant="secondary" color="textMuted">
        {t('lectionary.missing.description')}
      </Text>
      <ListGroup>
        {passages.slice(0, shownCount).map(({ date, language, ref }) => (
          <ListItem
            key={`${date} ${language} ${ref}`}
            title={ref}
            titleLineCount={2}
            subtitle={joinDetails(t(`lectionary.files.bible-${language}.title`), formatDate(date))}
            onPress={() =>
              router.push(`/editor/content/dailyEntries/${getDailyEntryId(date, language)}`)
            }
          />
        ))}
      </ListGroup>
      {passages.length > shownCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

import { router } from 'expo-router';

import { ListGroup, ListItem, Section } from '@/components/ui';
import type { DailyEntry } from '@/domain/daily/schemas';
import { parseSynaxarium } from '@/domain/daily/synaxarium';
import { useLocale } from '@/hooks/useLocale';

export function SynaxariumSection({ entry }: { entry: DailyEntry }) {
  const { t } = useLocale();
  const commemorations = parseSynaxarium(entry.synaxarium);
  if (commemorations.length === 0) return null;

  return (
    <Section title={t('daily.synaxarium')}>
      <ListGroup>
        {commemorations.map(({ title }, index) => (
          <ListItem
            key={index}
            title={title || t('daily.commemorationsOfDay')}
            titleLineCount={3}
            onPress={() =>
              router.push({ pathname: '/daily/synaxarium', params: { date: entry.date, index } })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

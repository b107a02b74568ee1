import { router } from 'expo-router';

import { ListGroup, ListItem, Section, type IconName } from '@/components/ui';
import { groupByService, listLabels } from '@/domain/daily/readings';
import type { DailyEntry } from '@/domain/daily/schemas';
import { getServiceKind, type ServiceKind } from '@/domain/daily/terms';
import { useLocale } from '@/hooks/useLocale';

const SERVICE_ICONS: Record<ServiceKind, IconName> = {
  vespers: 'flame-outline',
  matins: 'partly-sunny-outline',
  liturgy: 'book-outline',
  dayHour: 'sunny-outline',
  eveHour: 'flame-outline',
  vigil: 'sparkles-outline',
};

export function ReadingsSection({ entry }: { entry: DailyEntry }) {
  const { t, joinDetails } = useLocale();
  const services = groupByService(entry.readings);
  if (services.length === 0) return null;

  return (
    <Section title={t('daily.readings')}>
      <ListGroup>
        {services.map(({ name, readings }, index) => (
          <ListItem
            key={name}
            icon={SERVICE_ICONS[getServiceKind(name) ?? 'liturgy']}
            title={name || t('daily.readingsOfDay')}
            subtitle={joinDetails(...listLabels(readings))}
            onPress={() =>
              router.push({ pathname: '/daily/readings', params: { date: entry.date, index } })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

import { DateCaption } from '@/components/daily/DateCaption';
import { NextPartRow } from '@/components/daily/NextPartRow';
import { ReaderFallback } from '@/components/daily/ReaderScreen';
import { ServiceReader } from '@/components/daily/ServiceReader';
import { OfflineBanner } from '@/components/ui';
import { groupByService } from '@/domain/daily/readings';
import { useDailyEntry } from '@/hooks/daily/useDailyEntry';
import { useRouteDate } from '@/hooks/daily/useRouteDate';
import { useRouteIndex } from '@/hooks/daily/useRouteIndex';
import { useLocale } from '@/hooks/useLocale';

export default function ReadingsScreen() {
  const { t } = useLocale();
  const isoDate = useRouteDate();
  const query = useDailyEntry(isoDate);
  const services = groupByService(query.data?.readings ?? []);
  const { index, item, nextItem, openNextItem } = useRouteIndex(services);

  if (!item) {
    return (
      <ReaderFallback
        title={t('daily.readings')}
        query={query}
        emptyTitle={t('daily.noReadings')}
      />
    );
  }
  return (
    <ServiceReader
      key={index}
      service={item}
      header={
        <>
          <OfflineBanner query={query} />
          <DateCaption isoDate={isoDate} />
        </>
      }
      footer={
        nextItem && (
          <NextPartRow title={nextItem.name || t('daily.readingsOfDay')} onPress={openNextItem} />
        )
      }
    />
  );
}

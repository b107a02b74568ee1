import { DateCaption } from '@/components/daily/DateCaption';
import { NextPartRow } from '@/components/daily/NextPartRow';
import { ReaderFallback, ReaderScreen } from '@/components/daily/ReaderScreen';
import { ScreenScrollView } from '@/components/navigation';
import { OfflineBanner, Text } from '@/components/ui';
import { parseSynaxarium } from '@/domain/daily/synaxarium';
import { useDailyEntry } from '@/hooks/daily/useDailyEntry';
import { useRouteDate } from '@/hooks/daily/useRouteDate';
import { useRouteIndex } from '@/hooks/daily/useRouteIndex';
import { useLocale } from '@/hooks/useLocale';

export default function SynaxariumScreen() {
  const { t } = useLocale();
  const isoDate = useRouteDate();
  const query = useDailyEntry(isoDate);
  const commemorations = parseSynaxarium(query.data?.synaxarium ?? '');
  const { index, item, nextItem, openNextItem } = useRouteIndex(commemorations);

  if (!item) {
    return (
      <ReaderFallback
        title={t('daily.synaxarium')}
        query={query}
        emptyTitle={t('daily.noSynaxarium')}
      />
    );
  }
  return (
    <ReaderScreen title={t('daily.synaxarium')}>
      <ScreenScrollView key={index}>
        <OfflineBanner query={query} />
        <DateCaption isoDate={isoDate} />
        <Text variant="headline" align="content" role="heading">
          {item.title || t('daily.commemorationsOfDay')}
        </Text>
        {item.paragraphs.map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} variant="reading" align="content" isResizable selectable>
            {paragraph}
          </Text>
        ))}
        {nextItem && <NextPartRow title={nextItem.title} onPress={openNextItem} />}
      </ScreenScrollView>
    </ReaderScreen>
  );
}

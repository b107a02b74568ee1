import { DownloadButton } from '@/components/downloads/DownloadButton';
import { ItemRow } from '@/components/playback/ItemRow';
import { Section, Text } from '@/components/ui';
import { useDownloadManager } from '@/contexts/DownloadsContext';
import { useDownload } from '@/hooks/downloads/useDownload';
import { useDownloadSummary } from '@/hooks/downloads/useDownloadSummary';
import { useLocale } from '@/hooks/useLocale';
import {
  sumByteCounts,
  type DownloadItem,
  type DownloadRecord,
} from '@/lib/downloads/downloadRecords';
import { requestConfirmation } from '@/lib/feedback';

import { ExpandableList } from './ExpandableList';

function DownloadRow({ item }: { item: DownloadItem }) {
  const { language, joinDetails } = useLocale();
  const download = useDownload(item);
  const summary = useDownloadSummary(download);

  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(download.status === 'completed' && item.subtitle[language], summary)}
      action={<DownloadButton item={item} />}
    />
  );
}

export function DownloadsSection({ records }: { records: DownloadRecord[] }) {
  const { t, formatFileSize } = useLocale();
  const manager = useDownloadManager();
  const newestItems = records.map((record) => record.item).reverse();

  async function confirmRemoveAll() {
    const isConfirmed = await requestConfirmation({
      title: t('downloads.removeAll.title'),
      message: t('downloads.removeAll.message'),
      confirmLabel: t('downloads.removeAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) manager.removeAllDownloads();
  }

  return (
    <Section
      title={t('downloads.title')}
      action={{ label: t('downloads.removeAll.action'), onPress: confirmRemoveAll }}
    >
      <ExpandableList items={newestItems} renderItem={(item) => <DownloadRow item={item} />} />
      <Text variant="caption" color="textMuted" align="center">
        {t('downloads.storageUsed', { size: formatFileSize(sumByteCounts(records)) })}
      </Text>
    </Section>
  );
}

import { router } from 'expo-router';

import { ListGroup, ListItem, Section, SwitchItem } from '@/components/ui';
import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import { useLocale } from '@/hooks/useLocale';
import { DATA_USAGE_STORE, type DataUsage } from '@/lib/downloads/dataUsage';
import { DOWNLOADS_STORE, sumByteCounts } from '@/lib/downloads/downloadRecords';

export function DataUsageSettings() {
  const { t, formatFileSize } = useLocale();
  const usage = useStoredValue(DATA_USAGE_STORE, (state) => state);
  const updateStore = useStoreUpdater(DATA_USAGE_STORE);
  const usedByteCount = useStoredValue(DOWNLOADS_STORE, sumByteCounts);

  function updateUsage(changes: Partial<DataUsage>) {
    updateStore((state) => ({ ...state, ...changes }));
  }

  return (
    <Section title={t('downloads.settings.title')}>
      <ListGroup>
        <SwitchItem
          title={t('downloads.settings.wifiOnly')}
          subtitle={t('downloads.settings.wifiOnlyHint')}
          value={usage.isStreamingWifiOnly}
          onChange={(isStreamingWifiOnly) => updateUsage({ isStreamingWifiOnly })}
        />
        <SwitchItem
          title={t('downloads.settings.mobileData')}
          subtitle={t('downloads.settings.mobileDataHint')}
          value={usage.canDownloadOnMobileData}
          onChange={(canDownloadOnMobileData) => updateUsage({ canDownloadOnMobileData })}
        />
        <ListItem
          title={t('downloads.title')}
          subtitle={
            usedByteCount > 0
              ? t('downloads.storageUsed', { size: formatFileSize(usedByteCount) })
              : t('downloads.settings.noDownloads')
          }
          onPress={() => router.dismissTo('/listen?segment=saved')}
        />
      </ListGroup>
    </Section>
  );
}

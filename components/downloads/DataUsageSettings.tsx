import { router } from 'expo-router';
import { useStore } from 'zustand';

import { ListGroup, ListItem, Section, SwitchItem } from '@/components/ui';
import { usePersistedStore, useStoredValue } from '@/contexts/StorageContext';
import { useLocale } from '@/hooks/useLocale';
import { DATA_USAGE_STORE, type DataUsage } from '@/lib/downloads/dataUsage';
import { DOWNLOADS_STORE, sumByteCounts } from '@/lib/downloads/downloadRecords';
import { showToast } from '@/lib/feedback';

export function DataUsageSettings() {
  const { t, formatFileSize } = useLocale();
  const store = usePersistedStore(DATA_USAGE_STORE);
  const usage = useStore(store);
  const usedByteCount = useStoredValue(DOWNLOADS_STORE, sumByteCounts);

  function updateUsage(changes: Partial<DataUsage>) {
    store
      .updateState((state) => ({ ...state, ...changes }))
      .catch(() => showToast(t('common.storageFull')));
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

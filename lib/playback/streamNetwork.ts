import { shallow } from 'zustand/vanilla/shallow';

import type { DataUsage } from '@/lib/downloads/dataUsage';
import { answerConfirmation, requestConfirmation } from '@/lib/feedback';
import { i18n } from '@/lib/i18n';
import { networkStore } from '@/lib/network';
import type { PersistedStore } from '@/lib/storage/deviceStorage';

import type { StreamNetwork } from './streamSession';

async function requestMobileData(signal: AbortSignal): Promise<boolean> {
  const withdrawQuestion = () => answerConfirmation(false);
  signal.addEventListener('abort', withdrawQuestion);
  const isAllowed = await requestConfirmation({
    title: i18n.t('playback.mobileData.title'),
    message: i18n.t('playback.mobileData.message'),
    confirmLabel: i18n.t('playback.mobileData.confirm'),
  });
  signal.removeEventListener('abort', withdrawQuestion);
  return isAllowed;
}

/** Combines the connection with the "Stream on Wi-Fi only" setting. */
export function createStreamNetwork(dataUsageStore: PersistedStore<DataUsage>): StreamNetwork {
  return {
    requestMobileData,

    getAccess() {
      const { isOnline, isWifi } = networkStore.getState();
      if (!isOnline) return 'offline';
      return dataUsageStore.getState().isStreamingWifiOnly && !isWifi ? 'restricted' : 'allowed';
    },

    subscribe(listener) {
      // NetInfo also reports changes of signal strength, which leave the link as it is.
      const unsubscribeFromNetwork = networkStore.subscribe((network, previous) => {
        if (!shallow(network, previous)) listener();
      });
      const unsubscribeFromSetting = dataUsageStore.subscribe((usage, previous) => {
        if (usage.isStreamingWifiOnly !== previous.isStreamingWifiOnly) listener();
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromSetting();
      };
    },
  };
}

import { StyleSheet } from 'react-native';

import { DownloadIcon } from '@/components/downloads/DownloadIcon';
import { Icon, Touchable } from '@/components/ui';
import { useOfflineHymn, useRemoveOfflineHymn } from '@/hooks/practice/useOfflineHymn';
import { useLocale } from '@/hooks/useLocale';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';

export function SaveOfflineButton({ detail }: { detail: HymnDetail }) {
  const { t } = useLocale();
  const { download, saveHymn } = useOfflineHymn(detail);
  const removeHymn = useRemoveOfflineHymn();
  const { status } = download;
  const canSave = status === 'none' || status === 'failed';

  return (
    <Touchable
      aria-label={
        canSave || status === 'completed'
          ? t(`practice.offline.statuses.${status}`)
          : t(`downloads.statuses.${status}`)
      }
      onPress={() => (canSave ? saveHymn() : void removeHymn(detail.hymn.id))}
      style={styles.button}
    >
      {/* A check mark would be mistaken for the memorised button beside it. */}
      {status === 'completed' ? (
        <Icon name="arrow-down-circle" size={24} color="accentForeground" />
      ) : (
        <DownloadIcon download={download} color="text" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useDownload } from '@/hooks/downloads/useDownload';
import { useDownloadActions } from '@/hooks/downloads/useDownloadActions';
import { useLocale } from '@/hooks/useLocale';
import type { DownloadItem } from '@/lib/downloads/downloadRecords';

import { DownloadIcon } from './DownloadIcon';
import { DownloadSheet } from './DownloadSheet';

interface DownloadButtonProps {
  item: DownloadItem;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** Starts the download, or opens its sheet once there is one. `children` go below the icon. */
export function DownloadButton({
  item,
  color,
  style = styles.button,
  children,
}: PropsWithChildren<DownloadButtonProps>) {
  const { t, language } = useLocale();
  const { startDownloads } = useDownloadActions();
  const download = useDownload(item);
  // The sheet keeps its own item, because a list may recycle this button for another row.
  const [sheetItem, setSheetItem] = useState<DownloadItem>();
  const { status } = download;
  const title = item.title[language];

  return (
    <>
      <Touchable
        aria-label={
          status === 'none'
            ? t('downloads.downloadItem', { title })
            : t('downloads.itemStatus', { status: t(`downloads.statuses.${status}`), title })
        }
        onPress={() => (status === 'none' ? void startDownloads([item]) : setSheetItem(item))}
        style={style}
      >
        <DownloadIcon download={download} color={color} />
        {children}
      </Touchable>
      {sheetItem && <DownloadSheet item={sheetItem} onClose={() => setSheetItem(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

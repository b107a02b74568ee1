import { useContext, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { ScreenScrollContext } from '@/components/navigation/ScreenFrame';
import { EmptyState, SkeletonText } from '@/components/ui';
import { radius, SCREEN_MARGIN, spacing } from '@/constants/layout';
import { useDownloadManager } from '@/contexts/DownloadsContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Hymn } from '@/domain/hymns/schemas';
import { useDownload } from '@/hooks/downloads/useDownload';
import { useLocale } from '@/hooks/useLocale';
import { useNetwork } from '@/hooks/useNetwork';
import { buildMapItem } from '@/lib/hymns/mediaItems';

import { ZoomableImage } from './ZoomableImage';

function MapViewer({ hymn, uri }: { hymn: Hymn; uri: string }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isOnline } = useNetwork();
  const { PdfViewer } = useServices();
  const downloadManager = useDownloadManager();
  const { paddingBottom } = useContext(ScreenScrollContext);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
          title={t('practice.map.failedTitle')}
          message={isOnline ? t('practice.map.failedMessage') : t('common.notSaved.message')}
          action={{ label: t('common.tryAgain'), onPress: () => setStatus('loading') }}
        />
      </ScreenScrollView>
    );
  }

  const viewerProps = {
    uri,
    onLoad: () => setStatus('loaded'),
    onError: () => {
      downloadManager.discardIfMissing(buildMapItem(hymn));
      setStatus('failed');
    },
  };
  // A download keeps its own type when an editor has since replaced the map.
  const isPdf = uri === hymn.mapUrl ? hymn.mapType === 'pdf' : uri.endsWith('.pdf');
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.frame, surface, { marginBottom: paddingBottom }]}>
      {isPdf ? (
        <PdfViewer {...viewerProps} />
      ) : (
        <ZoomableImage {...viewerProps} label={t('practice.map.label')} />
      )}
      {status === 'loading' && (
        <View
          accessible
          aria-busy
          aria-label={t('common.loading')}
          style={[StyleSheet.absoluteFill, styles.skeleton, surface]}
        >
          <SkeletonText lineCount={12} />
        </View>
      )}
    </View>
  );
}

interface HymnMapProps {
  hymn: Hymn;
  emptyAction: ComponentProps<typeof EmptyState>['action'];
}

export function HymnMap({ hymn, emptyAction }: HymnMapProps) {
  const { t } = useLocale();
  const uri = useDownload({ kind: 'hymnMap', id: hymn.id }).localUri ?? hymn.mapUrl;

  if (hymn.mapUrl) return <MapViewer key={uri} hymn={hymn} uri={uri} />;
  return (
    <ScreenScrollView>
      <EmptyState
        icon="map-outline"
        title={t('practice.map.emptyTitle')}
        message={t('practice.map.emptyMessage')}
        action={emptyAction}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginTop: spacing.xs,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radius.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  skeleton: { padding: spacing.xl },
});

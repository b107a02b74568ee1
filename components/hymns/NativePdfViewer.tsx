import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '@/lib/services';

const CACHE_DURATION_SEC = 7 * 24 * 60 * 60;
const FIT_WIDTH = 0;

export function NativePdfViewer({ uri, onLoad, onError }: PdfViewerProps) {
  return (
    <Pdf
      source={{ uri, cache: true, expiration: CACHE_DURATION_SEC }}
      // The default accepts any TLS certificate.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onLoadComplete={onLoad}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});

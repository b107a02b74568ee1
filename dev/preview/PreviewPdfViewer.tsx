import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { PdfViewerProps } from '@/lib/services';

/** Headless Chromium draws no PDF, so this shows the PNG that lies beside each seeded one. */
export function PreviewPdfViewer({ uri, onLoad, onError }: PdfViewerProps) {
  return (
    <Image
      source={uri.replace(/\.pdf$/, '.png')}
      contentFit="contain"
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

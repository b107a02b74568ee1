import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/brand';
import { useLocale } from '@/hooks/useLocale';

import { MediaLoadError } from './MediaLoadError';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;

/** Never crops, because the reporter and the editor must see everything that will be published. */
export function ReportPhoto({ uri }: { uri: string }) {
  const { t } = useLocale();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <MediaLoadError onRetry={() => setHasFailed(false)} />;
  return (
    <Artwork id={uri} gradient="annual" style={{ aspectRatio }}>
      <Image
        source={uri}
        accessible
        accessibilityLabel={t('reports.media.photoLabel')}
        contentFit="contain"
        // A copy on disk would outlive sign-out and withdrawal.
        cachePolicy="memory"
        transition={150}
        onLoad={({ source }) =>
          setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))
        }
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </Artwork>
  );
}

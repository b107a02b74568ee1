import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { LiveBadge } from '@/components/radio/LiveBadge';
import { EmptyState } from '@/components/ui';
import { THEMES } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { getLocalizedName } from '@/domain/localization';
import type { Channel } from '@/domain/watch/schemas';
import { useLocale } from '@/hooks/useLocale';
import { useActiveChannels } from '@/hooks/watch/useChannels';
import { useOpenListedItem } from '@/hooks/watch/useOpenListedItem';

import { GridTile } from './GridTile';
import { PagedGrid } from './PagedGrid';

const ASPECT_RATIO = 4 / 3;

export function ChannelGrid() {
  const { t, language } = useLocale();
  const query = useActiveChannels();
  const openChannel = useOpenListedItem('channels');

  return (
    <PagedGrid
      query={query}
      aspectRatio={ASPECT_RATIO}
      renderTile={(channel) => (
        <GridTile title={getLocalizedName(channel, language)} onPress={() => openChannel(channel)}>
          <ChannelArtwork channel={channel} />
        </GridTile>
      )}
      empty={
        <EmptyState
          icon="tv-outline"
          title={t('watch.noChannels.title')}
          message={t('watch.noChannels.message')}
          action={{ label: t('common.tryAgain'), onPress: query.refetch }}
        />
      }
    />
  );
}

/** A logo is shown whole and on white, because it is often transparent and rarely 4:3. */
function ChannelArtwork({ channel }: { channel: Channel }) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <Artwork id={channel.id} icon="tv-outline" style={styles.artwork}>
      {Boolean(channel.logoUrl) && (
        <View style={[styles.logoFrame, loadedUrl === channel.logoUrl && styles.loadedLogoFrame]}>
          <Image
            source={channel.logoUrl}
            recyclingKey={channel.id}
            contentFit="contain"
            onLoad={() => setLoadedUrl(channel.logoUrl)}
            style={styles.logo}
          />
        </View>
      )}
      <View style={styles.badge}>
        <LiveBadge />
      </View>
    </Artwork>
  );
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: ASPECT_RATIO },
  logoFrame: { flex: 1, padding: spacing.xxl },
  loadedLogoFrame: { backgroundColor: THEMES.light.colors.surface },
  logo: { flex: 1 },
  badge: { position: 'absolute', top: spacing.sm, start: spacing.sm },
});

import { useLocalSearchParams } from 'expo-router';

import { MissingItemScreen } from '@/components/navigation';
import { Skeleton } from '@/components/ui';
import { FullScreenVideo } from '@/components/video/FullScreenVideo';
import { radius } from '@/constants/layout';
import { getLocalizedName } from '@/domain/localization';
import { useLocale } from '@/hooks/useLocale';
import { useChannel } from '@/hooks/watch/useChannels';

export default function ChannelScreen() {
  const { t, language } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChannel(id);
  const channel = query.data;

  if (!channel?.active) {
    return (
      <MissingItemScreen
        title={t('watch.segments.tv')}
        query={query}
        skeleton={<Skeleton height={200} borderRadius={radius.lg} />}
        notFound={{
          icon: 'tv-outline',
          title: t('watch.channelNotFound.title'),
          message: t('watch.channelNotFound.message'),
        }}
      />
    );
  }
  return (
    <FullScreenVideo
      title={getLocalizedName(channel, language)}
      item={{ uri: channel.hlsUrl, isLive: true }}
    />
  );
}

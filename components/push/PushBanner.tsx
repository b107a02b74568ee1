import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@/components/brand';
import { IconButton, ListGroup, ListItem } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { usePushMessage } from '@/hooks/push/usePushMessage';
import { useLocale } from '@/hooks/useLocale';
import { getMessageRoute } from '@/lib/push/messageRoute';

/** Shows a push message that arrives while the app is open. */
export function PushBanner() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { message, dismissMessage } = usePushMessage();
  if (!message) return null;

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <ListGroup>
        <ListItem
          leading={<Artwork id={message.path} gradient="annual" size={44} />}
          title={message.title}
          titleLineCount={2}
          subtitle={message.body}
          onPress={() => {
            dismissMessage();
            router.navigate(getMessageRoute(message));
          }}
          action={
            <IconButton
              icon="close"
              color="textMuted"
              label={t('account.push.dismiss')}
              onPress={dismissMessage}
            />
          }
        />
      </ListGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    borderRadius: radius.lg,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
  },
});

import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ForumsTile } from '@/components/forums/ForumsTile';
import { ScreenScrollView, TabScreen } from '@/components/navigation';
import { NewsTile } from '@/components/news/NewsTile';
import { MyReportsTile } from '@/components/reports/MyReportsTile';
import { NewReportButton } from '@/components/reports/NewReportButton';
import { ListGroup, ListItem, OfflineBanner } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

export default function CommunityScreen() {
  const { t } = useLocale();
  return (
    <TabScreen title={t('navigation.tabs.community')}>
      <ScreenScrollView>
        <OfflineBanner />
        <NewsTile />
        <View style={styles.tiles}>
          <ForumsTile />
          <MyReportsTile />
        </View>
        <NewReportButton />
        <ListGroup>
          <ListItem
            icon="mail-outline"
            title={t('navigation.contact.title')}
            subtitle={t('navigation.contact.subtitle')}
            onPress={() => router.push('/contact')}
          />
        </ListGroup>
      </ScreenScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});

import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ADD_BUTTON_SIZE, AddItemButton } from '@/components/editor/AddItemButton';
import { AttentionList } from '@/components/editor/AttentionList';
import { ContentLinks } from '@/components/editor/ContentLinks';
import { QueueTiles } from '@/components/editor/QueueTiles';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { ListGroup, ListItem, OfflineBanner, Section } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { ACCOUNT_SCOPE } from '@/lib/queries';

export default function EditorHomeScreen() {
  const { t } = useLocale();
  const queryClient = useQueryClient();

  return (
    <StackScreen title={t('editor.title')} hasMiniPlayer={false}>
      <ScreenScrollView
        onRefresh={() => queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE] })}
      >
        <OfflineBanner />
        <QueueTiles />
        <Section title={t('editor.attention.title')}>
          <AttentionList />
        </Section>
        <Section title={t('editor.home.content')}>
          <ContentLinks />
        </Section>
        <Section title={t('editor.home.people')}>
          <ListGroup>
            <ListItem
              icon="people-outline"
              title={t('account.team.title')}
              subtitle={t('editor.home.teamHint')}
              onPress={() => router.push('/editor/team')}
            />
          </ListGroup>
        </Section>
        <View style={{ height: ADD_BUTTON_SIZE }} />
      </ScreenScrollView>
      <AddItemButton />
    </StackScreen>
  );
}

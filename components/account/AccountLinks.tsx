import { router } from 'expo-router';

import { ListGroup, ListItem } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';

export function AccountLinks() {
  const { t } = useLocale();
  const { status, isEditor } = useSession();

  return (
    <>
      {status === 'member' && (
        <ListGroup>
          {isEditor && (
            <ListItem
              icon="ribbon-outline"
              title={t('editor.title')}
              subtitle={t('account.hub.editorAreaSubtitle')}
              onPress={() => router.push('/editor')}
            />
          )}
          <ListItem
            icon="megaphone-outline"
            title={t('reports.mine.title')}
            onPress={() => router.push('/reports/mine')}
          />
          <ListItem
            icon="person-remove-outline"
            title={t('moderation.blocked.title')}
            onPress={() => router.push('/blocked-members')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListItem
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={t('account.hub.settingsSubtitle')}
          onPress={() => router.push('/settings')}
        />
        <ListItem
          icon="mail-outline"
          title={t('navigation.contact.title')}
          subtitle={t('navigation.contact.subtitle')}
          onPress={() => router.push('/contact')}
        />
      </ListGroup>
    </>
  );
}

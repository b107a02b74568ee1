import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListGroup, ListItem, Section } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useSignOut } from '@/hooks/account/useAccountActions';
import { useLocale } from '@/hooks/useLocale';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function SessionActions({ userId }: { userId: string }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const { mutate: signOut, isPending: isSigningOut } = useSignOut(userId);

  return (
    <Section title={t('account.hub.yourAccount')}>
      <ListGroup>
        <ListItem
          icon="log-out-outline"
          title={t(isSigningOut ? 'account.signOut.inProgress' : 'account.signOut.action')}
          trailing={isSigningOut ? <ActivityIndicator color={colors.textMuted} /> : null}
          onPress={isSigningOut ? undefined : signOut}
        />
        <ListItem
          icon="trash-outline"
          title={t('account.deletion.action')}
          isDestructive
          trailing={null}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListGroup>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </Section>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatternedGradient } from '@/components/brand';
import { IconButton, Sheet, Tag, TagRow, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import type { MemberSession } from '@/lib/account/session';
import { Avatar } from './Avatar';
import { RenameForm } from './RenameForm';

export function ProfileCard({ member }: { member: MemberSession }) {
  const { t, formatDate } = useLocale();
  const { colors } = useTheme();
  const [isRenaming, setIsRenaming] = useState(false);
  const { displayName, createdAt } = member.profile;

  return (
    <PatternedGradient gradient="annual" style={styles.card}>
      <View style={styles.topRow}>
        <View style={[styles.avatarBorder, { borderColor: colors.accent }]}>
          <Avatar id={member.userId} name={displayName} size={60} />
        </View>
        {!member.isBanned && (
          <IconButton
            icon="create-outline"
            variant="outlined"
            label={t('account.rename.title')}
            onPress={() => setIsRenaming(true)}
          />
        )}
      </View>
      <View>
        <Text variant="headline">{displayName}</Text>
        <Text variant="secondary" color="textMuted">
          {member.email}
        </Text>
      </View>
      <TagRow>
        {member.isEditor && (
          <Tag icon="ribbon-outline" color="accentForeground" label={t('account.editor')} />
        )}
        <Tag label={t('account.hub.memberSince', { date: formatDate(createdAt) })} />
      </TagRow>
      <Sheet
        isOpen={isRenaming}
        title={t('account.rename.title')}
        onClose={() => setIsRenaming(false)}
      >
        <RenameForm displayName={displayName} onRenamed={() => setIsRenaming(false)} />
      </Sheet>
    </PatternedGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  avatarBorder: { padding: 2, borderWidth: 1.5, borderRadius: radius.full },
});

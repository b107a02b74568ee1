import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/Avatar';
import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { ContactMessage } from '@/domain/contact/schemas';
import { useAuthorName } from '@/hooks/account/useAuthorName';
import { useLocale } from '@/hooks/useLocale';

/** The sender's avatar and name above one line of `details`. */
export function MessageSender({ message, details }: { message: ContactMessage; details: string }) {
  const name = useAuthorName(message.userId);
  return (
    <View style={styles.sender}>
      <Avatar id={message.userId ?? message.id} name={name} />
      <View style={styles.senderTexts}>
        <Text variant="label" numberOfLines={1}>
          {name ?? message.email}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
    </View>
  );
}

interface ContactMessageCardProps {
  message: ContactMessage;
  onPress(): void;
}

export function ContactMessageCard({ message, onPress }: ContactMessageCardProps) {
  const { formatTimeAgo } = useLocale();
  return (
    <Card onPress={onPress}>
      <MessageSender message={message} details={formatTimeAgo(message.createdAt)} />
      <View>
        <Text variant="bodyStrong" align="content" numberOfLines={2}>
          {message.subject}
        </Text>
        <Text variant="secondary" color="textMuted" align="content" numberOfLines={2}>
          {message.message.replace(/\s+/g, ' ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  senderTexts: { flex: 1 },
});

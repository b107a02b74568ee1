import { StyleSheet, View } from 'react-native';

import { ListGroup, ListItem } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

/** Leads from the end of a service or commemoration to the following one. */
export function NextPartRow({ title, onPress }: { title: string; onPress(): void }) {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <ListGroup>
        <ListItem
          title={title}
          titleLineCount={3}
          subtitle={t('daily.readNext')}
          onPress={onPress}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
});

import { StyleSheet, View } from 'react-native';

import { Card, CardLabel, Section, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { LegalDocument } from '@/domain/legal/legalDocument';

export function LegalText({ document }: { document: LegalDocument }) {
  return (
    <>
      <Card>
        <CardLabel label={document.revision} />
        <Text variant="bodyStrong" isResizable>
          {document.summary}
        </Text>
      </Card>
      {document.sections.map(({ heading, paragraphs, listItems }) => (
        <Section key={heading} title={heading} isResizable>
          {paragraphs?.map((paragraph) => (
            <Text key={paragraph} isResizable selectable>
              {paragraph}
            </Text>
          ))}
          {listItems?.map((item) => (
            <View key={item} style={styles.listItem}>
              <Text aria-hidden color="accentForeground" isResizable>
                •
              </Text>
              <Text isResizable selectable style={styles.listItemText}>
                {item}
              </Text>
            </View>
          ))}
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: spacing.md },
  listItemText: { flex: 1 },
});

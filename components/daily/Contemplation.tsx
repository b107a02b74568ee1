import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';

const PREVIEW_LENGTH = 72;
/** Text up to this length is shown whole, since the button would reveal less than a line. */
const MAX_UNCOLLAPSED_LENGTH = 120;

export function Contemplation({ text }: { text: string }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return (
      <Text align="content" isResizable selectable>
        {text}
      </Text>
    );
  }

  const preview = text.slice(0, PREVIEW_LENGTH).replace(/[.,;:،؛]?\s+\S*$/, '');
  return (
    <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)}>
      <Text variant="secondary" color="textMuted" align="content" isResizable>
        {`${preview}… `}
        <Text color="accentForeground" style={styles.action}>
          {t('daily.readMore')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { fontFamily: TEXT_VARIANTS.label.ltr.fontFamily },
});

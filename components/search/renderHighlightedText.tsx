import { Text } from '@/components/ui';
import { highlightMatches } from '@/domain/search/highlightMatches';

/**
 * Children for a `Text`, with the words that match `queryTokens` in the accent colour. It is not a
 * component, because `Text` reads its children to pick the font and direction.
 */
export function renderHighlightedText(text: string, queryTokens: string[]) {
  return highlightMatches(text, queryTokens).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} color="accentForeground">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

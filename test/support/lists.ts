import { screen, waitFor } from '@testing-library/react-native';

import { ScreenList } from '@/components/navigation';

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** The offset of the list cell around `node`. FlashList reuses cells in any order in the tree. */
function getCellOffset(node) {
  if (!node) return 0;
  const { style } = node.props;
  return style?.position === 'absolute' && 'top' in style ? style.top : getCellOffset(node.parent);
}

/** Waits until the texts that match `pattern` are `expectedTexts`, from the top of the screen. */
export function waitForTexts(pattern, expectedTexts) {
  return waitFor(() => {
    const nodes = screen
      .queryAllByText(pattern)
      .sort((a, b) => getCellOffset(a) - getCellOffset(b));
    expect(nodes.map(getTextContent)).toEqual(expectedTexts);
  });
}

/** Waits until the only list has `expectedCount` items, including those that it has not drawn. */
export function waitForItemCount(expectedCount) {
  return waitFor(() =>
    expect(screen.UNSAFE_getByType(ScreenList).props.items.length).toBe(expectedCount),
  );
}

import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@/lib/i18n';

/** Native text swaps `left` and `right` in a right-to-left layout; this makes the browser do so. */
function buildPreviewCss(): string {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const mirroredRules = rules
    .filter((rule) => rule instanceof CSSStyleRule)
    .filter((rule) => ['left', 'right'].includes(rule.style.textAlign))
    .map((rule) => {
      const side = rule.style.textAlign === 'left' ? 'right' : 'left';
      return `html[dir=rtl] ${rule.selectorText} { text-align: ${side} }`;
    });
  return [...mirroredRules, '* { outline: none; scrollbar-width: none }'].join('\n');
}

/** Mirrors the browser preview as the root layout's `direction` mirrors a phone. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const direction = useTranslation('translation', { i18n }).i18n.dir();

  useLayoutEffect(() => {
    document.documentElement.dir = direction;
  }, [direction]);

  return (
    <View {...{ dir: direction }} style={styles.frame}>
      <style>{buildPreviewCss()}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Registers the two rules that buildPreviewCss mirrors before any screen has loaded.
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
});

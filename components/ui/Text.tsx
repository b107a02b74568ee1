import { Children, createContext, isValidElement, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { READING_SCALES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { detectTextDirection } from '@/domain/localization';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** `content` aligns a paragraph by its own script instead of the interface language. */
  align?: 'start' | 'center' | 'end' | 'content';
  /** Applies the user's reading text size. */
  isResizable?: boolean;
}

const IsNestedContext = createContext(false);

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<TextProps>(child) ? extractText(child.props.children) : String(child),
    )
    .join('');
}

/** Picks font and line height from the script of its content. Nested, it changes only the colour. */
export function Text({
  variant = 'body',
  color,
  align = 'start',
  isResizable = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { direction, readingSize } = usePreferences();
  const isNested = useContext(IsNestedContext);
  if (isNested) return <NativeText {...props} style={[color && { color: colors[color] }, style]} />;

  const contentDirection = detectTextDirection(extractText(props.children)) ?? direction;
  const contentAlign = contentDirection === direction ? 'start' : 'end';
  const font = TEXT_VARIANTS[variant][contentDirection];
  const scale = isResizable ? READING_SCALES[readingSize] : 1;

  return (
    <IsNestedContext value>
      <NativeText
        {...props}
        // Unlike View, native Text ignores aria-live.
        accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
        style={[
          styles[align === 'content' ? contentAlign : align],
          {
            color: colors[color ?? 'text'],
            fontFamily: font.fontFamily,
            fontSize: font.fontSize * scale,
            lineHeight: Math.round(font.lineHeight * scale),
            writingDirection: contentDirection,
          },
          style,
        ]}
      />
    </IsNestedContext>
  );
}

// Native text swaps left and right in a right-to-left layout.
const styles = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});

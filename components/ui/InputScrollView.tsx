import { useEffect, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '@/constants/layout';

/** Leaves room for the error or hint below a field. */
const INPUT_MARGIN = spacing.xxxl;

export interface InputScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

function scrollToFocusedInput(scrollView: ScrollView, content: View): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewportRect = scrollView.getNativeScrollRef()?.getBoundingClientRect();
  if (!input || !viewportRect || !content.contains(input)) return;

  const inputBottom = input.getBoundingClientRect().bottom + INPUT_MARGIN;
  if (inputBottom <= viewportRect.bottom) return;
  const contentTop = content.getBoundingClientRect().top;
  scrollView.scrollTo({ y: inputBottom - contentTop - viewportRect.height });
}

/**
 * Keeps the focused input visible when a `KeyboardAvoidingView` shrinks it. Android's scroll view
 * does that by itself, and React Native's on iOS does not.
 */
export function InputScrollView({ ref, ...props }: InputScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!scrollViewRef.current || !contentRef.current) return;
      scrollToFocusedInput(scrollViewRef.current, contentRef.current);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
    />
  );
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HIDE_DELAY_MS = 4000;

/** Controls hide when a playing video is left untouched, unless a screen reader is on. */
export function useControlsVisibility(isPlaying: boolean) {
  const [isHidden, setIsHidden] = useState(false);
  const [isTouched, setIsTouched] = useState(false);

  useEffect(() => {
    if (!isPlaying || isHidden || isTouched) return;
    const timer = setTimeout(async () => {
      setIsHidden(!(await AccessibilityInfo.isScreenReaderEnabled()));
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isHidden, isTouched]);

  return {
    isVisible: !isPlaying || !isHidden,
    toggleVisibility: () => setIsHidden(isPlaying && !isHidden),
    /** For the view around the controls. */
    touchHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
    },
  };
}

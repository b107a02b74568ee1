export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 10, md: 14, lg: 18, xl: 26, full: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 56;

/** Keeps transport controls, timelines and phone numbers in order in Arabic. */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export const SPRING = { damping: 30, stiffness: 260, mass: 1, overshootClamping: true } as const;

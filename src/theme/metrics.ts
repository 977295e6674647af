/** Horizontal padding of a screen. */
export const SCREEN_GUTTER = 20;

/** Vertical gap between the cards of a screen. */
export const SCREEN_GAP = 12;

/** From the top safe area to the content of a screen, and to that of a full-height sheet. */
export const HEADER_HEIGHTS = { screen: 68, sheet: 92 };

/** Width of the centred column on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** Line height of code as a multiple of its font size. */
const CODE_LINE_HEIGHT_RATIO = 1.6;

export function getCodeLineHeight(fontSize: number): number {
  return Math.round(fontSize * CODE_LINE_HEIGHT_RATIO);
}

/** Reanimated skips these animations when Reduce Motion is on. */
export const SPRING_CONFIG = { damping: 26, stiffness: 320, mass: 0.8 };
export const TIMING_CONFIG = { duration: 450 };

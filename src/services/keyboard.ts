/** The on-screen keyboard. */
export interface SoftKeyboard {
  /** The height that it covers at the bottom of the window: 0 when it is hidden or floats. */
  getHeight: () => number;
  /** Calls `listener` after each change of height, and returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

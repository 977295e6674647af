import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** `keyboardHeight` is the height of a keyboard that `view` must stay above. */
export type ScrollIntoView = (view: View, keyboardHeight?: number) => void;

/** Provided by the owner of the enclosing scroll view. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns a ref whose view is scrolled into view each time that isActive becomes true. */
export function useScrollIntoView(
  isActive: boolean,
  keyboardHeight?: number,
): RefObject<View | null> {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive && viewRef.current) scrollIntoView?.(viewRef.current, keyboardHeight);
  }, [isActive, keyboardHeight, scrollIntoView]);
  return viewRef;
}

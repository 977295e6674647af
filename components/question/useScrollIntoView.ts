import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Provided by the owner of the enclosing scroll view. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** Returns a ref whose view is scrolled into view each time that isActive becomes true. */
export function useScrollIntoView(isActive: boolean): RefObject<View | null> {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [isActive, scrollIntoView]);
  return viewRef;
}

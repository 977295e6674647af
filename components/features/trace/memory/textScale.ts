import { createContext, useContext } from 'react';

import { useFontScale } from '@/src/theme/useFontScale';

/** The code font size as a multiple of its default. */
export const CodeScaleContext = createContext(1);

/** Returns the scale at which `DiagramText` is drawn, the system's font scale included. */
export function useTextScale(): number {
  return useContext(CodeScaleContext) * useFontScale();
}

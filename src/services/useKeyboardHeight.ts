import { useServices } from './ServicesContext';

/** The React Compiler skips a function that calls a hook from a context, so only this one does. */
export function useKeyboardHeight(): number {
  'use no memo';
  return useServices().useKeyboardHeight();
}

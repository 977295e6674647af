import { useKeyboardState } from 'react-native-keyboard-controller';

export function useSystemKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

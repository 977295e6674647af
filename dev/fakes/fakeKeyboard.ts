import type { SoftKeyboard } from '@/src/services/keyboard';
import { createStore } from 'zustand';

interface FakeKeyboard extends SoftKeyboard {
  setHeight: (height: number) => void;
}

export function createFakeKeyboard(initialHeight = 0): FakeKeyboard {
  const store = createStore(() => initialHeight);
  return { getHeight: store.getState, setHeight: store.setState, subscribe: store.subscribe };
}

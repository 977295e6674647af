import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, and announces `message` to screen readers. */
export function showToast(message: string, kind: Toast['kind']): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

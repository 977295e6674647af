import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'success' | 'error';
  /** Identifies the operation that failed, for dismissToastFrom. */
  source?: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, and announces `message` to screen readers. */
export function showToast(message: string, kind: Toast['kind'], source?: string): void {
  useToastStore.setState({ toast: { message, kind, source } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Dismisses the visible toast only if it was shown with `source`. */
export function dismissToastFrom(source: string): void {
  if (useToastStore.getState().toast?.source === source) dismissToast();
}

import { create } from 'zustand';

interface OpenOverlay {
  id: string;
  onDismiss: () => void;
}

/** The open sheets and dialogs, oldest first. Only the first one is presented. */
export const useOverlayStore = create<{ queue: OpenOverlay[] }>(() => ({ queue: [] }));

/** Appends `overlay` to the queue, and returns the function that removes it. */
export function enqueueOverlay(overlay: OpenOverlay): () => void {
  useOverlayStore.setState(({ queue }) => ({ queue: [...queue, overlay] }));
  return () =>
    useOverlayStore.setState(({ queue }) => ({ queue: queue.filter((item) => item !== overlay) }));
}

/** For navigation from outside a screen, whose overlay would otherwise reappear with it. */
export function dismissOverlays(): void {
  useOverlayStore.getState().queue.forEach(({ onDismiss }) => onDismiss());
}

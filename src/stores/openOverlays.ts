const dismissHandlers = new Set<() => void>();

/** Registers an open sheet or dialog, and returns the function that unregisters it. */
export function registerOverlay(onDismiss: () => void): () => void {
  dismissHandlers.add(onDismiss);
  return () => void dismissHandlers.delete(onDismiss);
}

/** For navigation from outside a screen: a modal stays on top while its owner is mounted. */
export function dismissOverlays(): void {
  dismissHandlers.forEach((onDismiss) => onDismiss());
}

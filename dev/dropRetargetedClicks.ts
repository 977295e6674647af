function findControl({ target }: Event): Element | null {
  return target instanceof Element ? target.closest('[tabindex]') : null;
}

/**
 * On a phone, a press goes only to the control on which its touch began. A browser hit-tests again
 * for `click`, so during an animated scroll it would press a control that was never touched.
 */
export function dropRetargetedClicks(): void {
  let touchedControl: Element | null = null;
  window.addEventListener('touchstart', (event) => (touchedControl = findControl(event)), {
    capture: true,
  });
  window.addEventListener(
    'click',
    (event) => {
      if (event.pointerType === 'touch' && findControl(event) !== touchedControl) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

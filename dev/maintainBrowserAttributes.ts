/** Elements that must have no focusable descendant. */
const LEAF_SELECTOR = '[aria-hidden=true], [role=button], [role=img], [role=radio]';

function setAttributes(root: Element): void {
  for (const element of [root, ...root.querySelectorAll('div')]) {
    if (element.ariaModal) {
      element.ariaLabel = element.querySelector('[role=heading]')?.textContent ?? null;
    }
    if (getComputedStyle(element).overflow.includes('auto') && !element.closest(LEAF_SELECTOR)) {
      element.setAttribute('tabindex', '0');
    }
  }
}

/** Names each modal after its heading and makes each scroll view a tab stop, as a browser requires. */
export function maintainBrowserAttributes(): void {
  new MutationObserver((records) => {
    const addedNodes = records.flatMap((record) => [...record.addedNodes]);
    addedNodes.filter((node) => node instanceof Element).forEach(setAttributes);
  }).observe(document.body, { childList: true, subtree: true });
}

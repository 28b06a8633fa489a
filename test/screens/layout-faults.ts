// Playwright serialises these functions and runs them in the page, so each is self-contained.

/**
 * Multiplies every font size and line height by `scale`, as the phone's text size setting does.
 * The browser ignores `maxFontSizeMultiplier`, so only text that never scales is exempt.
 * Returns a function that restores the sizes.
 */
export function scaleText(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('body *')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[role="tab"], [role="img"]'),
    )
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const original = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
      return { element, fontFamily, fontSize, lineHeight, original };
    })
    .filter(({ fontFamily }) => !/feather/i.test(fontFamily));
  for (const { element, fontSize, lineHeight } of elements) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => elements.forEach(({ element, original }) => Object.assign(element.style, original));
}

/** Describes each text in `root` that is cut off at the side, unless it scrolls sideways. */
export function listOverflowFaults(root: Element) {
  function isClipped(element: Element, { left, right }: DOMRect) {
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, clipPath } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || clipPath !== 'none') return false;
      const bounds = ancestor.getBoundingClientRect();
      if (overflowX !== 'visible' && (left < bounds.left - 1 || right > bounds.right + 1))
        return true;
    }
    return right > innerWidth + 1;
  }

  const faults = document.documentElement.scrollWidth > innerWidth ? ['page scrolls sideways'] : [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!textContent?.trim() || !parentElement?.checkVisibility({ opacityProperty: true }))
      continue;
    if (parentElement.parentElement?.closest('[aria-hidden="true"]')) continue;
    // Each word is measured alone, because a space at the end of a line may hang outside its box.
    for (const { 0: word, index } of textContent.matchAll(/\S+/g)) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (isClipped(parentElement, range.getBoundingClientRect())) faults.push(`clipped: ${word}`);
    }
  }
  return faults;
}

/** Scrolls to each enabled control in `root`, and describes those that a tap would then miss. */
export function listUnreachableControls(root: Element) {
  const MINIMUM_VISIBLE_HEIGHT = 40;
  const selector =
    'a[href], button, input, select, textarea, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';

  function isReachable(control: Element) {
    control.scrollIntoView({ block: 'center', inline: 'nearest' });
    const { x, y, width, height } = control.getClientRects()[0];
    const radius = Math.min(height - 4, MINIMUM_VISIBLE_HEIGHT) / 2;
    return [-radius, radius].every((offset) =>
      control.contains(document.elementFromPoint(x + width / 2, y + height / 2 + offset)),
    );
  }

  return [...root.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ opacityProperty: true }))
    .filter(
      (control) =>
        !control.closest(
          '[aria-hidden="true"], [aria-disabled="true"], .visually-hidden, .skip-link',
        ),
    )
    .filter((control) => !isReachable(control))
    .map((control) => `unreachable: ${control.ariaLabel ?? control.textContent}`);
}

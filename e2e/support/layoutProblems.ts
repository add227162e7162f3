import type { Page } from '@playwright/test';

/**
 * Lists the words that are split across lines, the text that leaves the screen sideways, and the
 * controls under 44 points. It covers the whole screen, also what is scrolled out of view.
 */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    const CONTROLS = ':is([role=button], [role=tab], [role=checkbox], [role=radio], button)';

    function isShown(element: Element) {
      return (
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        !element.closest('[aria-hidden=true], .leaflet-container')
      );
    }

    function scrollsSideways(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, textOverflow } = getComputedStyle(element);
      const isClipped = overflowX === 'auto' || textOverflow === 'ellipsis';
      return isClipped || scrollsSideways(element.parentElement);
    }

    function findTextProblems(node: Node) {
      // A hyphen, a dash or a slash is a line break opportunity.
      return [...node.textContent!.matchAll(/[^\s\u200b/–-]+/g)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), (box) => Math.round(box.top)));
        if (lineTops.size > 1) return [`split word: ${word}`];
        const { left, right } = range.getBoundingClientRect();
        const isOutside = (left < 0 || right > innerWidth) && !scrollsSideways(node.parentElement);
        return isOutside ? [`off screen: ${word}`] : [];
      });
    }

    const textProblems = Array.from(
      document.querySelectorAll('body [dir=auto], body [dir=auto] span'),
    )
      .filter(isShown)
      .flatMap((element) => Array.from(element.childNodes))
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap(findTextProblems);
    const targetProblems = Array.from(document.querySelectorAll<HTMLElement>(CONTROLS))
      .filter(isShown)
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE)
      .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
    return [...new Set([...textProblems, ...targetProblems])];
  });
}

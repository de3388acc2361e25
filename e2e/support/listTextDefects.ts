import type { Page } from '@playwright/test';

/** Runs in the browser, so it cannot use anything else in this module. */
function inspectTextNodes() {
  const TOLERANCE_PX = 1;

  function getLineRects(node: Node, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function isOutsideAncestor(rect: DOMRect, element: Element | null): boolean {
    if (!element) return false;
    const { left, right, width } = element.getBoundingClientRect();
    const isOutside =
      rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
    // A tooltip may overlap its chart's labels, but must stay on the screen.
    const container = element.matches('[data-testid=chart-tooltip]')
      ? document.body
      : element.parentElement;
    return (width > 0 && isOutside) || isOutsideAncestor(rect, container);
  }

  function isClipped(element: Element) {
    return (
      getComputedStyle(element).overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE_PX)
    );
  }

  function findDefect(node: Node, element: Element) {
    // Sc is a currency sign and Co is a glyph of the icon font.
    // A hyphen or a soft hyphen ends a match, so a line may break there.
    const words = [
      ...(node.textContent ?? '').matchAll(
        /[\p{L}\p{Sc}\p{Co}\d]+([.,]\d+)*/gu,
      ),
    ];
    const rectsByWord = words.map(word =>
      getLineRects(node, word.index, word.index + word[0].length),
    );
    if (isClipped(element)) return 'clipped';
    if (
      rectsByWord.some(rects => new Set(rects.map(rect => rect.top)).size > 1)
    )
      return 'line break inside a word';
    if (rectsByWord.flat().some(rect => isOutsideAncestor(rect, element)))
      return 'horizontal overflow';
    return null;
  }

  return [...document.querySelectorAll('body *')]
    .filter(element =>
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }),
    )
    .flatMap(element =>
      [...element.childNodes]
        .filter(node => node.nodeType === Node.TEXT_NODE)
        .flatMap(node => {
          const defect = findDefect(node, element);
          return defect ? [`${defect}: ${node.textContent}`] : [];
        }),
    );
}

/** Lists rendered text that overflows, is clipped or wraps inside a word. */
export async function listTextDefects(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(inspectTextNodes);
}

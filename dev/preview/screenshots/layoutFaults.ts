import type { Page } from 'playwright-core';

import { sizes } from '@/theme/metrics';

const CONTROL_SELECTOR =
  '#root :is(button, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio])';

/** Words that wrap in the middle, and text that is cut off or leaves the window. */
function findTextFaults(page: Page): Promise<string[]> {
  return page.locator('#root [dir=auto]:not(input, textarea):visible').evaluateAll((elements) =>
    elements.flatMap((element) => {
      const faults: string[] = [];
      const range = document.createRange();
      const { scrollWidth, clientWidth, scrollHeight, clientHeight, textContent } = element;
      if (scrollWidth > clientWidth + 1 || scrollHeight > clientHeight * 1.4) {
        return clientWidth > 0 ? [`clipped text "${textContent}"`] : [];
      }

      for (const node of element.childNodes) {
        if (!(node instanceof Text)) continue;
        for (const match of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          if (range.getClientRects().length > 1) faults.push(`broken word "${match[0]}"`);
        }
      }

      let ancestor = element.parentElement;
      while (ancestor && getComputedStyle(ancestor).overflowX === 'visible') {
        ancestor = ancestor.parentElement;
      }
      const overflow =
        ancestor && getComputedStyle(ancestor).overflowX === 'hidden'
          ? element.getBoundingClientRect().right - ancestor.getBoundingClientRect().right
          : 0;
      if (overflow > 1) faults.push(`overflowing text "${textContent}"`);
      return faults;
    }),
  );
}

function findPlaceholderFaults(page: Page): Promise<string[]> {
  return page.locator('#root input:placeholder-shown').evaluateAll((inputs) =>
    inputs.flatMap((input) => {
      const placeholder = input.getAttribute('placeholder') ?? '';
      const context = document.createElement('canvas').getContext('2d')!;
      context.font = getComputedStyle(input).font;
      const isClipped = context.measureText(placeholder).width > input.clientWidth + 1;
      return isClipped ? [`clipped placeholder "${placeholder}"`] : [];
    }),
  );
}

/** Controls without an accessible name, or smaller than a touch target. */
function findControlFaults(page: Page): Promise<string[]> {
  return page.locator(`${CONTROL_SELECTOR}:visible`).evaluateAll(
    (controls, minimumSize) =>
      controls.flatMap((control) => {
        const name = control.ariaLabel ?? control.textContent;
        if (!/[\p{L}\p{N}]/u.test(name)) return [`unnamed ${control.role}`];
        const { width, height } = control.getBoundingClientRect();
        const size = `${Math.round(width)}x${Math.round(height)}`;
        return Math.min(width, height) < minimumSize - 1 ? [`${size} dp target "${name}"`] : [];
      }),
    sizes.touchTarget,
  );
}

/** Measures the whole screen, including what is scrolled out of the screenshot. */
export async function findLayoutFaults(page: Page): Promise<string[]> {
  const faults = await Promise.all(
    [findTextFaults, findPlaceholderFaults, findControlFaults].map((find) => find(page)),
  );
  return [...new Set(faults.flat())];
}

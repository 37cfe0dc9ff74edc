import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { SIZE } from '@/constants/spacing';

// The functions that take no `page` run in it, so they cannot use this module's other values.

async function listSeriousViolations(): Promise<string[]> {
  const { violations } = await window['axe'].run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `axe ${id}: ${failureSummary} in ${html}`));
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  return page.evaluate(listSeriousViolations);
}

function listLayoutProblems(minTargetSize: number): string[] {
  const elements = [...document.querySelectorAll<HTMLElement>('#root *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]'),
  );
  const overflows = [document.documentElement, ...elements]
    .filter((element) => element === document.documentElement || getComputedStyle(element).overflowY === 'auto')
    .filter((element) => element.scrollWidth > element.clientWidth + 1)
    .map((element) => `Content is ${element.scrollWidth} dp wide in a ${element.clientWidth} dp scroll container`);

  const smallTargets = elements
    .filter((element) =>
      element.matches('button, input, [role=link], [role=radio], [role=switch], [role=tab], [role=slider]'),
    )
    // Seven columns of 44 dp do not fit a 320 dp screen. They touch each other, so every tap selects a day.
    .filter((element) => innerWidth > 320 || !element.closest('[aria-label="Spend by day"]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize)
    .map(
      (element) =>
        `Touch target "${element.ariaLabel ?? element.innerText}" is ${element.offsetWidth}x${element.offsetHeight} dp`,
    );
  return [...overflows, ...smallTargets];
}

/** Finds content that is wider than its screen, and touch targets that are too small. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(listLayoutProblems, SIZE.touchTarget);
}

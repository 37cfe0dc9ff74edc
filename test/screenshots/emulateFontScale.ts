import type { Page } from 'playwright-core';

// This is an emulation. A browser has no system text size, so it scales each text as React Native would on a phone.
// Android scales large text less than linearly, so this is the worse of the two platforms.

const FIXED_FONT_SCALE = 'fontScale: 1,';

/** Reloads the page with a bundle whose `useWindowDimensions` reports the emulated scale after each resize. */
export async function installFontScale(page: Page): Promise<void> {
  await page.route(/\/index[^/]*\.(js|bundle)/, async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    if (!source.includes(FIXED_FONT_SCALE)) throw new Error(`The bundle must contain "${FIXED_FONT_SCALE}"`);
    await route.fulfill({ response, body: source.replaceAll(FIXED_FONT_SCALE, 'fontScale: window.fontScale ?? 1,') });
  });
  await page.reload();
}

/** Runs in the page. The limits are props that never reach the DOM, so it reads them from React's fibers. */
function scaleTexts(fontScale: number): void {
  Object.assign(window, { fontScale });
  window.visualViewport.dispatchEvent(new Event('resize'));
  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;

  const fittedElements: HTMLElement[] = [];
  const rules = [...document.querySelectorAll<HTMLElement>('#root *')].flatMap((element, index) => {
    delete element.dataset.textIndex;
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
    while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { maxFontSizeMultiplier, allowFontScaling = true, adjustsFontSizeToFit } = fiber?.memoizedProps ?? {};
    if (!maxFontSizeMultiplier || !allowFontScaling) return [];

    const scale = Math.min(fontScale, maxFontSizeMultiplier);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
    element.dataset.textIndex = String(index);
    if (adjustsFontSizeToFit) fittedElements.push(element);
    return `[data-text-index="${index}"] {
      font-size: ${parseFloat(fontSize) * scale}px !important;
      line-height: ${scaledLineHeight} !important;
    }`;
  });
  const style = Object.assign(document.createElement('style'), { id: 'font-scale', textContent: rules.join('') });
  document.head.append(style);

  for (const { dataset, clientWidth, scrollWidth } of fittedElements) {
    if (scrollWidth > clientWidth)
      style.append(`[data-text-index="${dataset.textIndex}"] { zoom: ${clientWidth / (scrollWidth + 2)} }`);
  }
}

/** Scales the texts that are mounted now. */
export function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scaleTexts, fontScale);
}

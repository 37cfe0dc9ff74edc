import type { CDPSession, Page } from 'playwright-core';

import { PHONES } from '@/test/helpers/browser';

import { emulateFontScale } from './emulateFontScale';

/** Longer than the app's transitions, which a new size can start. */
const LAYOUT_DELAY_MS = 200;

export interface Variant {
  name: string;
  phone: (typeof PHONES)['regular'];
  colorScheme: 'light' | 'dark';
  fontScale?: number;
  /** The audit is slow, so it runs once for each theme and size instead of for each combination. */
  isAudited?: boolean;
}

export const DEFAULT_VARIANT: Variant = { name: 'light', phone: PHONES.regular, colorScheme: 'light', isAudited: true };
export const DARK_VARIANT: Variant = { name: 'dark', phone: PHONES.regular, colorScheme: 'dark' };

export const STANDARD_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  DARK_VARIANT,
  { name: 'small-dark', phone: PHONES.small, colorScheme: 'dark', isAudited: true },
  { name: 'small-light', phone: PHONES.small, colorScheme: 'light' },
];

/** The tall window shows what the small phone reaches by scrolling. */
const TALL_PHONE = { ...PHONES.small, viewport: { width: PHONES.small.viewport.width, height: 1700 } };

export const LARGE_TEXT_VARIANTS: Variant[] = [
  { name: 'large-text', phone: PHONES.small, colorScheme: 'light', fontScale: 2 },
  { name: 'large-text-tall', phone: TALL_PHONE, colorScheme: 'light', fontScale: 2 },
];

export async function applyVariant(page: Page, cdpSession: CDPSession, variant: Variant): Promise<void> {
  const { phone, colorScheme, fontScale = 1 } = variant;
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize(phone.viewport);
  // With `emulateMedia`, Chromium drops the change event when a render reads the media query first.
  await page.evaluate(`pacelight.appearance.setColorScheme('${colorScheme}')`);
  await emulateFontScale(page, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (fontScale === 1) return;
  // The new layout can mount further texts.
  await emulateFontScale(page, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

import { execFileSync } from 'node:child_process';

import { chromium, type Browser, type Page } from 'playwright-core';

import { DEV_PORTS, getOrigin, LOOPBACK_HOST, type BackendAddresses } from '@/dev/backend/addresses';
import { DEV_PRODUCT_IDS } from '@/dev/stores/catalog';

const LOAD_TIMEOUT_MS = 120_000;
const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  // Skia draws the charts with WebGL, also on a machine without a GPU.
  '--enable-unsafe-swiftshader',
];

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface PreviewOptions {
  /** The default, like that of `addresses`, is the running `npm run dev`. */
  origin?: string;
  addresses?: BackendAddresses;
  phone?: keyof typeof PHONES;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  timeZone?: string;
}

export interface Preview {
  page: Page;
  /** Uncaught errors, and the console's errors and warnings. */
  problems: string[];
  enterSampleMode(options?: { isPro?: boolean }): Promise<void>;
  /** Signs in through the simulator's authorize page, and picks `accountName` or else the first account. */
  signIn(loginId: string, accountName?: string): Promise<void>;
  /** Buys the yearly plan from the fake store, through the real `verifyPurchase`. */
  becomePro(): Promise<void>;
  /** Opens a route without reloading the page. */
  navigateTo(href: string): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
}

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync('/bin/sh', [
      '-c',
      'command -v chromium || command -v chromium-browser || command -v google-chrome || true',
    ])
      .toString()
      .trim();
  if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
}

/** Opens a fresh install of the app, at Welcome. */
export async function openPreview(browser: Browser, options: PreviewOptions = {}): Promise<Preview> {
  const { origin = 'http://localhost:8081', addresses = { host: LOOPBACK_HOST, ports: DEV_PORTS } } = options;
  const { phone = 'regular', colorScheme = 'light', locale = 'en-US', timeZone = 'America/New_York' } = options;
  const { viewport, insets } = PHONES[phone];
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    colorScheme,
    locale,
    timezoneId: timeZone,
  });
  await context.addInitScript(`window.pacelightAddresses = ${JSON.stringify(addresses)}`);
  // Metro's Fast Refresh would reload the page when a file is saved during a run.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isDriverMessage = message.text().includes('GL Driver Message');
    if (['error', 'warning'].includes(message.type()) && !isDriverMessage) problems.push(message.text());
  });

  const connectButton = page.getByRole('button', { name: 'Connect account' });
  const homeTab = page.getByRole('tab', { name: 'Home' });
  await page.goto(origin, { timeout: LOAD_TIMEOUT_MS });
  await connectButton.waitFor({ timeout: 30_000 }).catch((cause) => {
    throw new Error(`Welcome did not appear. Page problems:\n${problems.join('\n')}`, { cause });
  });

  return {
    page,
    problems,
    async enterSampleMode({ isPro = false } = {}) {
      await page.getByRole('button', { name: 'Try with sample data' }).click();
      await homeTab.waitFor();
      if (isPro) await page.evaluate('pacelight.runtime.store.setState({ isSampleProEnabled: true })');
    },
    async signIn(loginId, accountName) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), connectButton.click()]);
      await popup.locator(`button[value="${loginId}"]`).click({ noWaitAfter: true });
      await homeTab.or(page.getByText('Choose an account')).first().waitFor({ timeout: LOAD_TIMEOUT_MS });
      if (await homeTab.isVisible()) return;
      await page.getByRole('radio', { name: accountName }).first().click();
      await page.getByRole('button', { name: 'Continue' }).click();
      await homeTab.waitFor();
    },
    async becomePro() {
      await page.evaluate(`pacelight.services.billing.purchaseProduct('${DEV_PRODUCT_IDS.yearly}')`);
    },
    async navigateTo(href) {
      await page.evaluate(`pacelight.router.navigate(${JSON.stringify(href)})`);
    },
    async setOffline(isOffline) {
      const apiPattern = `${getOrigin(addresses, 'reddit')}/**`;
      await (isOffline ? page.route(apiPattern, (route) => route.abort()) : page.unroute(apiPattern));
      await page.evaluate(`pacelight.connectivity.setOnline(${!isOffline})`);
    },
  };
}

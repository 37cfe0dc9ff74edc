import type { Locator, Page, Route } from 'playwright-core';

import { listTestLogins } from '@/dev/reddit/logins/testLogins';
import type { Preview } from '@/test/helpers/browser';
import type { PreviewStack } from '@/test/helpers/startPreviewStack';

const TEST_LOGINS = listTestLogins({ seed: 1, agencyAccountCount: 40, largeAccountScale: 1 });
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' };

const API_HANDLERS = {
  working: (route: Route) => route.continue(),

  failing: (route: Route) => route.fulfill({ status: 500, headers: CORS_HEADERS, json: {} }),
  throttled: (route: Route) =>
    route.fulfill({ status: 429, headers: { ...CORS_HEADERS, 'Retry-After': '30' }, json: {} }),
};

type ApiState = keyof typeof API_HANDLERS | 'pending';
type Role = Parameters<Page['getByRole']>[0];

export interface Driver extends Omit<Preview, 'signIn'> {
  reddit: PreviewStack['reddit'];
  loginId: string;
  /** Opens the authorize page and signs in as this flow's copy of the test login. */
  authorize(testLoginId: string): Promise<void>;
  /** Also picks the first account. */
  signIn(testLoginId: string, options?: { isPro?: boolean }): Promise<void>;
  /** Returns the id of an entity of the first account. */
  getEntityId(entityName: string): string;
  findControl(role: Role, name: string | RegExp): Locator;
  press(name: string | RegExp, role?: Role): Promise<void>;
  fillField(name: string, text: string): Promise<void>;
  /** Presses Back or Close, and waits until the route has changed. */
  leaveScreen(buttonName?: string | RegExp): Promise<void>;
  /** Decides how the Ads API answers this page, the pending requests included. */
  setApiState(apiState: ApiState): Promise<void>;
  /** Loads the visible data as if for the first time. */
  clearCache(apiState: ApiState): Promise<void>;
  /** Requests the visible data again, and keeps the cached values meanwhile. */
  refreshData(apiState: ApiState): Promise<void>;
  /** Waits for the requests that can finish, and for the transitions. */
  waitUntilSettled(): Promise<void>;
}

interface DriverOptions {
  preview: Preview;
  reddit: PreviewStack['reddit'];
  /** Pro and every write belong to the login, so flows that run together each need their own. */
  loginId: string;
  timeZone: string;
}

export async function createDriver({ preview, reddit, loginId, timeZone }: DriverOptions): Promise<Driver> {
  const { page } = preview;
  let apiState: ApiState = 'working';
  const pendingRoutes: Route[] = [];

  async function handleRoute(route: Route): Promise<void> {
    if (apiState === 'pending') pendingRoutes.push(route);
    else await API_HANDLERS[apiState](route);
  }

  async function setApiState(newState: ApiState): Promise<void> {
    apiState = newState;
    await Promise.all(pendingRoutes.splice(0).map(handleRoute));
  }

  await page.route(`${reddit.apiBaseUrl}/**`, handleRoute);

  function addLogin(testLoginId: string): void {
    const fixture = TEST_LOGINS.find(({ id }) => id === testLoginId).createFixture(Date.now());
    const accounts = fixture.accounts.map((account) => ({ ...account, time_zone_id: timeZone }));
    reddit.addLogin({ ...fixture, id: loginId, accounts });
  }

  // A screen beneath the current one stays in the document.
  const findControl: Driver['findControl'] = (role, name) =>
    page.getByRole(role, { name }).and(page.locator(':not([inert] *)')).first();

  async function press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await findControl(role, name).click();
    // Lets the next screen render, so that the next search does not find a control of this one.
    await page.evaluate('new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
  }

  return {
    ...preview,
    reddit,
    loginId,
    findControl,
    press,
    async authorize(testLoginId) {
      addLogin(testLoginId);
      const [popup] = await Promise.all([page.waitForEvent('popup'), press(/Connect account|Try again/)]);
      await popup.locator(`button[value="${loginId}"]`).click({ noWaitAfter: true });
    },
    async signIn(testLoginId, { isPro = false } = {}) {
      addLogin(testLoginId);
      await preview.signIn(loginId);
      if (isPro) await preview.becomePro();
    },
    getEntityId(entityName) {
      const entities = Object.values(reddit.listEntities(reddit.getLogin(loginId).accounts[0].id)).flat();
      return entities.find(({ name }) => name === entityName).id;
    },
    fillField: (name, text) => findControl('textbox', name).or(findControl('searchbox', name)).fill(text),
    async leaveScreen(buttonName = /^(Back to|Close)/) {
      const previousUrl = page.url();
      await page.getByRole('button', { name: buttonName }).last().click();
      await page.waitForURL((url) => url.href !== previousUrl);
    },
    setApiState,
    async clearCache(newState) {
      await setApiState(newState);
      await page.evaluate('void pacelight.runtime.queryClient.resetQueries()');
    },
    async refreshData(newState) {
      await setApiState(newState);
      await page.evaluate('pacelight.runtime.queryClient.cancelQueries()');
      await page.evaluate('void pacelight.runtime.queryClient.invalidateQueries()');
    },
    async waitUntilSettled() {
      await page.waitForTimeout(350);
      if (apiState === 'pending' || apiState === 'throttled') return;
      await page.waitForFunction('pacelight.runtime.queryClient.isFetching() === 0');
    },
  };
}

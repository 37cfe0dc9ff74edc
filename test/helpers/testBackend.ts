import { RequestError } from '@/core/requestError';
import { BillingError, FREE_ENTITLEMENT, type Entitlement } from '@/core/services/billing';
import type { AlertSettings } from '@/core/services/alerts';
import type { Backend, RedditTokens } from '@/core/services/backend';
import type { AppSettings } from '@/core/services';
import type { Clock } from '@/core/services/platform';
import type { RedditSimulator } from '@/dev/reddit/startRedditSimulator';
import { DEV_PLANS } from '@/dev/stores/catalog';
import type { SimulatedPurchase } from '@/dev/stores/simulatedPurchase';

const TEST_USER_ID = '00000000-0000-5000-8000-000000000001';
const DAY_MS = 86_400_000;
const PRO_STATES = ['active', 'cancelled', 'gracePeriod'];

export interface TestBackend extends Backend {
  /** The connected Firebase user. */
  userId: string | null;
  /** The server's documents. One backend holds one user's. */
  entitlement: Entitlement;
  alertSettings: AlertSettings | null;
  /** The names of the methods that needed the network, in call order. */
  calls: string[];
}

interface TestBackendOptions {
  reddit: RedditSimulator;
  settings: AppSettings;
  clock: Clock;
  listPurchases(): Promise<SimulatedPurchase[]>;
}

/** Stands in for Firebase in tests that do not start the emulators. It is unreachable while `reddit` is offline. */
export function createTestBackend({ reddit, settings, clock, listPurchases }: TestBackendOptions): TestBackend {
  function recordCall(methodName: string): void {
    backend.calls.push(methodName);
    if (reddit.getState().behavior.isOffline) throw new RequestError('network', `${methodName} is unreachable`);
  }

  async function postToReddit(path: string, form: Record<string, string>): Promise<Response> {
    const response = await fetch(`${reddit.origin}/api/v1/${path}`, {
      method: 'POST',
      headers: {
        Authorization: `Basic ${btoa(`${reddit.clientId}:${reddit.clientSecret}`)}`,
        'User-Agent': settings.userAgent,
      },
      body: new URLSearchParams(form),
    }).catch(() => null);
    if (!response || response.status > 400)
      throw new RequestError('serverError', `${path} returned ${response?.status}`);
    return response;
  }

  async function requestTokens(form: Record<string, string>): Promise<RedditTokens> {
    const body = await (await postToReddit('access_token', form)).json();
    if (body.error) throw new RequestError('unauthorized', `access_token returned error ${body.error}`);
    return {
      accessToken: body.access_token,
      refreshToken: body.refresh_token ?? form.refresh_token,
      expiresAt: clock.getCurrentTime().getTime() + body.expires_in * 1000,
      scopes: body.scope.split(' '),
    };
  }

  function getPurchaseEntitlement({ productId, state, inTrial }: SimulatedPurchase): Entitlement {
    if (!PRO_STATES.includes(state)) return FREE_ENTITLEMENT;
    const plan = DEV_PLANS.find(({ id }) => id === productId);
    const dayCount = inTrial ? plan.trialDayCount : plan.periodDayCount;
    return { isPro: true, productId, inTrial, expiresAt: clock.getCurrentTime().getTime() + dayCount * DAY_MS };
  }

  const backend: TestBackend = {
    userId: null,
    entitlement: FREE_ENTITLEMENT,
    alertSettings: null,
    calls: [],
    getUserId: async () => backend.userId,
    ensureUser: async () => recordCall('ensureUser'),
    async signInWithCustomToken() {
      recordCall('signInWithCustomToken');
      backend.userId = TEST_USER_ID;
    },
    async signOut() {
      backend.userId = null;
    },
    async exchangeCode(code) {
      recordCall('exchangeCode');
      const form = { grant_type: 'authorization_code', code, redirect_uri: settings.oauthRedirectUrl };
      return { ...(await requestTokens(form)), customToken: 'custom-token' };
    },
    async refreshAccessToken(refreshToken, { includeCustomToken }) {
      recordCall('refreshAccessToken');
      const tokens = await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
      return includeCustomToken ? { ...tokens, customToken: 'custom-token' } : tokens;
    },
    async revokeToken(refreshToken) {
      recordCall('revokeToken');
      await postToReddit('revoke_token', { token: refreshToken });
    },
    async verifyPurchase(reference) {
      recordCall('verifyPurchase');
      if (!reference) return backend.entitlement;
      const purchase = (await listPurchases()).find(({ token }) => token === reference.token);
      if (!purchase) throw new BillingError('unknownPurchase', `token ${reference.token} is unknown`);
      if (purchase.userId !== null && purchase.userId !== backend.userId) {
        throw new BillingError('otherLogin', `The purchase belongs to userId ${purchase.userId}`);
      }
      backend.entitlement = getPurchaseEntitlement(purchase);
      return backend.entitlement;
    },
    async deleteAccount() {
      recordCall('deleteAccount');
      Object.assign(backend, { userId: null, entitlement: FREE_ENTITLEMENT, alertSettings: null });
    },
    async fetchAlertSettings() {
      recordCall('fetchAlertSettings');
      return backend.alertSettings;
    },
    async saveAlertSettings(alertSettings) {
      recordCall('saveAlertSettings');
      backend.alertSettings = alertSettings;
    },
  };
  return backend;
}

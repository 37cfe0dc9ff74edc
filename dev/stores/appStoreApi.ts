import { generateKeyPairSync } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { Router, type Request } from 'express';
import { jwtVerify, SignJWT } from 'jose';

import type { PurchaseLedger } from './purchaseLedger';
import type { SimulatedPurchase, SubscriptionState } from './simulatedPurchase';

const BUNDLE_ID = 'app.pacelight.dev';
const ISSUER_ID = '00000000-0000-4000-8000-000000000000';
const KEY_ID = 'DEVKEY0001';

/** Apple has no transaction until a pending purchase is approved, and reports a cancelled subscription as active. */
const STATUSES: Record<SubscriptionState, number | null> = {
  pending: null,
  active: 1,
  cancelled: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};

export interface SimulatedStoreApi {
  router: Router;
  getParameters(url: string): Record<string, string>;
  secrets: Record<string, string>;
}

/** Simulates Get All Subscription Statuses of the App Store Server API, in production and in the sandbox. */
export function createAppStoreApi(ledger: PurchaseLedger): SimulatedStoreApi {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function isAuthorized(request: Request): Promise<boolean> {
    const bearerToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const expectedClaims = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1', typ: 'JWT', maxTokenAge: '1h' };
    return jwtVerify(bearerToken, publicKey, { ...expectedClaims, requiredClaims: ['exp'] }).then(
      ({ payload, protectedHeader }) => payload.bid === BUNDLE_ID && protectedHeader.kid === KEY_ID,
      () => false,
    );
  }

  function signPayload(payload: Record<string, unknown>): Promise<string> {
    return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
  }

  async function serializeStatus(purchase: SimulatedPurchase): Promise<object> {
    const { token: originalTransactionId, productId, state, expiresAt } = purchase;
    const isInGracePeriod = state === 'gracePeriod';
    return {
      originalTransactionId,
      status: STATUSES[state],
      signedTransactionInfo: await signPayload({
        originalTransactionId,
        bundleId: BUNDLE_ID,
        productId,
        expiresDate: isInGracePeriod ? Date.now() - millisecondsInDay : expiresAt,
        appAccountToken: purchase.userId?.toUpperCase(),
        ...(purchase.inTrial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
      }),
      signedRenewalInfo: await signPayload({
        originalTransactionId,
        autoRenewStatus: state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate: isInGracePeriod ? expiresAt : undefined,
      }),
    };
  }

  const router = Router().get('/:environment/inApps/v1/subscriptions/:token', async (request, response) => {
    const isSandbox = request.params.environment === 'sandbox';
    const isVisible = (candidate: SimulatedPurchase): boolean =>
      candidate.store === 'appStore' && candidate.isSandbox === isSandbox && STATUSES[candidate.state] !== null;
    const purchase = ledger.findPurchase(request.params.token);
    if (!(await isAuthorized(request))) {
      response.status(401).type('text').send('Unauthenticated');
    } else if (!/^\d+$/.test(request.params.token)) {
      response.status(400).json({ errorCode: 4000006, errorMessage: 'Invalid transaction id.' });
    } else if (!purchase || !isVisible(purchase)) {
      response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    } else {
      const customerPurchases = ledger.listPurchases(purchase.storeAccountId).filter(isVisible);
      const lastTransactions = await Promise.all(customerPurchases.map(serializeStatus));
      response.json({
        environment: isSandbox ? 'Sandbox' : 'Production',
        bundleId: BUNDLE_ID,
        data: [{ subscriptionGroupIdentifier: '20000001', lastTransactions }],
      });
    }
  });

  return {
    router,
    getParameters: (url) => ({
      APP_STORE_API_URL: `${url}/production`,
      APP_STORE_SANDBOX_API_URL: `${url}/sandbox`,
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
    }),
    secrets: { APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString() },
  };
}

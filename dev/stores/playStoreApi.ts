import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { Router, urlencoded, type Request } from 'express';
import { jwtVerify } from 'jose';

import type { SimulatedStoreApi } from './appStoreApi';
import type { PurchaseLedger } from './purchaseLedger';
import type { SimulatedPurchase, SubscriptionState } from './simulatedPurchase';

const PACKAGE_NAME = 'app.pacelight.dev';
const CLIENT_EMAIL = 'billing@pacelight.example';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

// Generating an RSA key is slow, so the simulators of one process share it.
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Google reports a refunded and revoked subscription as expired. */
const STATES: Record<SubscriptionState, string> = {
  pending: 'SUBSCRIPTION_STATE_PENDING',
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  onHold: 'SUBSCRIPTION_STATE_ON_HOLD',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};

function serializePurchase(purchase: SimulatedPurchase): object {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: STATES[purchase.state],
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isFinished ? 'ACKNOWLEDGED' : 'PENDING'}`,
    ...(purchase.userId && { externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.userId } }),
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: purchase.state === 'pending' ? undefined : new Date(purchase.expiresAt).toISOString(),
        offerPhase: purchase.inTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

/** Simulates Google's token endpoint for service accounts, and `purchases.subscriptionsv2.get`. */
export function createPlayStoreApi(ledger: PurchaseLedger): SimulatedStoreApi {
  const accessToken = randomUUID();

  function hasValidAssertion(request: Request): Promise<boolean> {
    const audience = `http://${request.host}${request.originalUrl}`;
    const expectedClaims = { issuer: CLIENT_EMAIL, audience, maxTokenAge: '1h', requiredClaims: ['exp'] };
    return jwtVerify(request.body?.assertion, publicKey, expectedClaims).then(
      ({ payload }) => payload.scope === SCOPE && request.body.grant_type === GRANT_TYPE,
      () => false,
    );
  }

  const router = Router();
  router.post('/token', urlencoded(), async (request, response) => {
    if (await hasValidAssertion(request)) {
      response.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
    } else {
      response.status(400).json({ error: 'invalid_grant', error_description: 'Invalid JWT.' });
    }
  });
  router.get(
    `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/:token`,
    (request, response) => {
      const purchase = ledger.findPurchase(request.params.token);
      if (request.get('Authorization') !== `Bearer ${accessToken}`) {
        response.status(401).json({ error: { code: 401, message: 'Invalid Credentials' } });
      } else if (purchase?.store !== 'playStore') {
        response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
      } else {
        response.json(serializePurchase(purchase));
      }
    },
  );

  return {
    router,
    getParameters: (url) => ({
      PLAY_API_URL: url,
      PLAY_TOKEN_URL: `${url}/token`,
      PLAY_PACKAGE_NAME: PACKAGE_NAME,
      PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    }),
    secrets: { PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString() },
  };
}

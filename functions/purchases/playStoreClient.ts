import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { playStoreConfig } from '../config';
import { fetchUpstream, parseUpstreamBody } from '../upstream';
import type { Subscription } from './subscription';

const ACCESS_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

/** 400 is a malformed token, 404 an unknown one, and 410 one that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent while the first payment is pending. */
  expiryTime: z.iso.datetime({ offset: true }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
});

async function fetchAccessToken(): Promise<string> {
  const tokenUrl = playStoreConfig.tokenUrl.value();
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(playStoreConfig.clientEmail.value())
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(playStoreConfig.privateKey.value()));
  const response = await fetchUpstream('Google token endpoint', tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
  });
  return parseUpstreamBody(response, z.object({ access_token: z.string() })).access_token;
}

/** Returns null when Google does not know `purchaseToken`. */
export async function fetchPlayStoreSubscription(purchaseToken: string): Promise<Subscription | null> {
  const appUrl = `${playStoreConfig.apiUrl.value()}/androidpublisher/v3/applications/${playStoreConfig.packageName.value()}`;
  const response = await fetchUpstream(
    'Google Play Developer API',
    `${appUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    { headers: { Authorization: `Bearer ${await fetchAccessToken()}` } },
  );
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    return null;
  }
  const purchase = parseUpstreamBody(response, purchaseSchema);
  const [{ productId, expiryTime, offerPhase }] = purchase.lineItems;
  return {
    productId,
    grantsAccess: ACCESS_STATES.includes(purchase.subscriptionState),
    expiresAt: expiryTime ? Date.parse(expiryTime) : 0,
    inTrial: offerPhase?.freeTrial !== undefined && purchase.subscriptionState !== 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId?.toLowerCase() || null,
  };
}

import { createPrivateKey } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { appStoreConfig } from '../config';
import { fetchUpstream, parseUpstreamBody, type UpstreamResponse } from '../upstream';
import type { Subscription } from './subscription';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const TRANSACTION_ID_NOT_FOUND = 4040010;
const INVALID_TRANSACTION_ID = 4000006;

// The signature needs no check: the value comes from Apple over TLS, never from the app.
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
      offerDiscountType: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});

const statusResponseSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

function hasErrorCode(response: UpstreamResponse, ...errorCodes: number[]): boolean {
  return z.object({ errorCode: z.literal(errorCodes) }).safeParse(response.body).success;
}

async function requestStatuses(apiUrl: string, transactionId: string): Promise<UpstreamResponse> {
  const bearerToken = await new SignJWT({ bid: appStoreConfig.bundleId.value() })
    .setProtectedHeader({ alg: 'ES256', kid: appStoreConfig.keyId.value(), typ: 'JWT' })
    .setIssuer(appStoreConfig.issuerId.value())
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(appStoreConfig.privateKey.value()));
  const url = `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
  return fetchUpstream('App Store Server API', url, { headers: { Authorization: `Bearer ${bearerToken}` } });
}

function convertStatus(entry: z.infer<typeof statusSchema>): Subscription {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = entry;
  const gracePeriodExpiresAt = status === STATUS_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
  return {
    productId: transaction.productId,
    grantsAccess: status === STATUS_ACTIVE || status === STATUS_GRACE_PERIOD,
    expiresAt: gracePeriodExpiresAt ?? transaction.expiresDate,
    inTrial: status === STATUS_ACTIVE && transaction.offerDiscountType === 'FREE_TRIAL',
    accountId: transaction.appAccountToken?.toLowerCase() || null,
  };
}

/** Returns null when Apple does not know `originalTransactionId`. */
export async function fetchAppStoreSubscription(originalTransactionId: string): Promise<Subscription | null> {
  const productionResponse = await requestStatuses(appStoreConfig.apiUrl.value(), originalTransactionId);
  // App Review buys in the sandbox. Production answers 401 until the app's first release.
  const isProductionRefused = productionResponse.status === 401;
  const response =
    isProductionRefused || hasErrorCode(productionResponse, TRANSACTION_ID_NOT_FOUND)
      ? await requestStatuses(appStoreConfig.sandboxApiUrl.value(), originalTransactionId)
      : productionResponse;
  // After a 401, the sandbox's "not found" says nothing about a production purchase, so it counts as an outage.
  if (!isProductionRefused && hasErrorCode(response, TRANSACTION_ID_NOT_FOUND, INVALID_TRANSACTION_ID)) {
    return null;
  }
  const entry = parseUpstreamBody(response, statusResponseSchema)
    .data.flatMap((group) => group.lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  return entry ? convertStatus(entry) : null;
}

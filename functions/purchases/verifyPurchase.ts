import { onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { createRefusalError, parseRequestData, requireConnectedUserId, type CallableResponse } from '../callable';
import { appStoreConfig, playStoreConfig, productConfig } from '../config';
import type { PurchaseReference, StoreName } from '../contract';
import { fetchAppStoreSubscription } from './appStoreClient';
import { fetchPlayStoreSubscription } from './playStoreClient';
import { claimPurchase, getPurchaseId, queryPurchaseRecords, writeEntitlement } from './purchaseRecords';
import type { Subscription } from './subscription';

const requestSchema = z.object({
  // The token becomes a path segment, so it must not be "." or "..".
  purchase: z.object({ store: z.enum(['appStore', 'playStore']), token: z.string().max(4096).regex(/\w/) }).nullable(),
});

const SUBSCRIPTION_FETCHERS: Record<StoreName, (token: string) => Promise<Subscription | null>> = {
  appStore: fetchAppStoreSubscription,
  playStore: fetchPlayStoreSubscription,
};

async function verifyNewPurchase(uid: string, purchase: PurchaseReference): Promise<void> {
  const subscription = await SUBSCRIPTION_FETCHERS[purchase.store](purchase.token);
  if (!subscription) {
    throw createRefusalError('unknownPurchase', `${purchase.store} does not know data.purchase.token`);
  }
  if (![productConfig.monthlyId.value(), productConfig.yearlyId.value()].includes(subscription.productId)) {
    throw createRefusalError('unknownPurchase', `productId ${subscription.productId} is not a Pro plan`);
  }
  if (!(await claimPurchase({ uid, purchase, subscription }))) {
    throw createRefusalError('otherLogin', 'data.purchase belongs to another uid');
  }
}

/** Returns false when the record could not be updated. A purchase that the store has forgotten keeps its expiry. */
async function refreshKnownPurchase(uid: string, purchase: PurchaseReference): Promise<boolean> {
  try {
    const subscription = await SUBSCRIPTION_FETCHERS[purchase.store](purchase.token);
    if (subscription) {
      await claimPurchase({ uid, purchase, subscription });
    }
    return true;
  } catch (error) {
    warn(`A known ${purchase.store} purchase keeps its last verified state`, { reason: String(error) });
    return false;
  }
}

export const verifyPurchase = onCall(
  { secrets: [appStoreConfig.privateKey, playStoreConfig.privateKey] },
  async (request): CallableResponse<'verifyPurchase'> => {
    const uid = requireConnectedUserId(request);
    const { purchase } = parseRequestData(request, requestSchema);
    if (purchase) {
      await verifyNewPurchase(uid, purchase);
    }
    const verifiedId = purchase && getPurchaseId(purchase);
    const otherRecords = (await queryPurchaseRecords(uid).get()).docs.filter(({ id }) => id !== verifiedId);
    const refreshResults = await Promise.all(
      otherRecords.map((record) => refreshKnownPurchase(uid, record.data().purchase)),
    );
    return writeEntitlement(uid, refreshResults.includes(false));
  },
);

import { createHash } from 'node:crypto';

import { getFirestore, type Query } from 'firebase-admin/firestore';

import type { EntitlementDocument, PurchaseReference } from '../contract';
import { reportOutage } from '../upstream';
import { computeEntitlement, type Subscription } from './subscription';

/** The document `purchases/{id}`: a purchase's owner and its last verified state. */
interface PurchaseRecord {
  uid: string;
  purchase: PurchaseReference;
  subscription: Subscription;
}

/** The id is a digest because a purchase token can exceed the length limit of a document id. */
export function getPurchaseId({ store, token }: PurchaseReference): string {
  return createHash('sha256').update(`${store}:${token}`).digest('hex');
}

export function queryPurchaseRecords(uid: string): Query<PurchaseRecord> {
  return getFirestore().collection('purchases').where('uid', '==', uid) as Query<PurchaseRecord>;
}

/**
 * Stores `record` and returns true, unless the purchase belongs to another uid. The store's account id decides;
 * without one, the first claim does.
 */
export function claimPurchase(record: PurchaseRecord): Promise<boolean> {
  const document = getFirestore().collection('purchases').doc(getPurchaseId(record.purchase));
  return getFirestore().runTransaction(async (transaction) => {
    const claimantId: string | undefined = (await transaction.get(document)).get('uid');
    const isOwner = (record.subscription.accountId ?? claimantId ?? record.uid) === record.uid;
    if (isOwner) {
      transaction.set(document, record);
    } else if (claimantId === record.uid) {
      // Apple keeps the original transaction id when the same Apple Account subscribes again for another login.
      transaction.delete(document);
    }
    return isOwner;
  });
}

/** Derives the entitlement from the stored records and writes it. With `hasStaleRecord`, it writes only Pro. */
export function writeEntitlement(uid: string, hasStaleRecord: boolean): Promise<EntitlementDocument> {
  return getFirestore().runTransaction(async (transaction) => {
    const records = await transaction.get(queryPurchaseRecords(uid));
    const subscriptions = records.docs.map((record) => record.data().subscription);
    const entitlement = computeEntitlement(subscriptions, new Date());
    if (hasStaleRecord && !entitlement.isPro) {
      throw reportOutage('The entitlement is unchanged, because a subscription that may have renewed is unverified');
    }
    transaction.set(getFirestore().collection('entitlements').doc(uid), entitlement);
    return entitlement;
  });
}

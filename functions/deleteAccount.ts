import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { requireConnectedUserId, type CallableResponse } from './callable';
import { queryPurchaseRecords } from './purchases/purchaseRecords';

/** The documents go first, so that a caller whose request fails midway still has a user with which to retry. */
export const deleteAccount = onCall(async (request): CallableResponse<'deleteAccount'> => {
  const uid = requireConnectedUserId(request);
  const firestore = getFirestore();
  const batch = firestore.batch();
  batch.delete(firestore.collection('alertSettings').doc(uid));
  batch.delete(firestore.collection('entitlements').doc(uid));
  for (const record of (await queryPurchaseRecords(uid).get()).docs) {
    batch.delete(record.ref);
  }
  await batch.commit();
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    // The user is already gone when the app retries after a lost response.
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
  return null;
});

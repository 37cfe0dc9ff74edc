import { v5 as createUuidV5 } from 'uuid';

/** Every uid, and so every subscription's owner, derives from this value. It must never change. */
const USER_ID_NAMESPACE = '7c1d0a52-93be-4f6e-8a47-5d2b6e90c3f1';

/** Returns the Firebase uid of a Reddit login. It is a UUID because Apple's `appAccountToken` must be one. */
export function deriveUserId(redditUserId: string): string {
  return createUuidV5(redditUserId, USER_ID_NAMESPACE);
}

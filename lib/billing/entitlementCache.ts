import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod/v3';

import { FREE_ENTITLEMENT, type Entitlement } from '@/core/services/billing';
import type { StoredValue } from '@/lib/database/storedValues';

const VERIFICATION_INTERVAL_MS = millisecondsInDay;

/** A subscription has usually renewed by `expiresAt`, so Pro survives this long when that cannot be verified. */
const UNVERIFIED_VALIDITY_MS = 3 * millisecondsInDay;

interface CachedEntitlement {
  entitlement: Entitlement;
  /** Milliseconds since the epoch. */
  verifiedAt: number;
}

export const CACHED_ENTITLEMENT: StoredValue<CachedEntitlement> = {
  key: 'entitlement',
  scope: 'login',
  schema: z.object({
    entitlement: z.object({
      isPro: z.boolean(),
      productId: z.string().nullable(),
      expiresAt: z.number().nullable(),
      inTrial: z.boolean(),
    }),
    verifiedAt: z.number(),
  }),
};

export function getValidEntitlement(cache: CachedEntitlement | null, now: Date): Entitlement {
  const expiresAt = cache?.entitlement.expiresAt;
  return expiresAt && now.getTime() < expiresAt + UNVERIFIED_VALIDITY_MS ? cache.entitlement : FREE_ENTITLEMENT;
}

export function isVerificationDue(cache: CachedEntitlement | null, now: Date): boolean {
  if (!cache) {
    return true;
  }
  // The age is negative after the device's clock was set back.
  const ageMs = now.getTime() - cache.verifiedAt;
  const hasExpired = now.getTime() >= (cache.entitlement.expiresAt ?? Infinity);
  return ageMs < 0 || ageMs >= VERIFICATION_INTERVAL_MS || hasExpired;
}

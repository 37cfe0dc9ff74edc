import pLimit from 'p-limit';

import type { Backend } from '@/core/services/backend';
import { BillingError, FREE_ENTITLEMENT, type Billing, type Entitlement } from '@/core/services/billing';
import type { Clock, Database } from '@/core/services/platform';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '@/lib/database/storedValues';

import { CACHED_ENTITLEMENT, getValidEntitlement, isVerificationDue } from './entitlementCache';
import type { Store } from './store';

export interface VerifierDependencies {
  store: Store;
  backend: Pick<Backend, 'getUserId' | 'verifyPurchase'>;
  database: Database;
  clock: Clock;
}

/** Verifies the purchase with `token`, or only the user's known purchases when `token` is null. */
export type VerifyToken = (token: string | null) => Promise<Entitlement>;

interface EntitlementVerifier extends Pick<Billing, 'getEntitlement' | 'clearEntitlement' | 'onChange'> {
  isDue(): Promise<boolean>;
  /** The returned function belongs to the current login: after `clearEntitlement`, it sends and writes nothing. */
  createVerifyToken(): VerifyToken;
  /** Tells the listeners the current entitlement, which also changes as time passes. */
  notifyListeners(): Promise<void>;
}

/** Owns the cached copy of the server's entitlement. */
export function createEntitlementVerifier({
  store,
  backend,
  database,
  clock,
}: VerifierDependencies): EntitlementVerifier {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let loginGeneration = 0;
  // One verification runs at a time, so that an older response cannot replace a newer one.
  const enqueueVerification = pLimit(1);

  async function getEntitlement(): Promise<Entitlement> {
    const generation = loginGeneration;
    const cache = await readStoredValue(database, CACHED_ENTITLEMENT);
    return generation === loginGeneration ? getValidEntitlement(cache, clock.getCurrentTime()) : FREE_ENTITLEMENT;
  }

  async function notifyListeners(): Promise<void> {
    const entitlement = await getEntitlement();
    listeners.forEach((listener) => listener(entitlement));
  }

  function assertSameLogin(generation: number): void {
    if (generation !== loginGeneration) {
      throw new BillingError('notConnected', 'clearEntitlement was called during the operation');
    }
  }

  async function verifyAndCache(token: string | null, generation: number): Promise<Entitlement> {
    assertSameLogin(generation);
    const purchase = token === null ? null : { store: store.name, token };
    const entitlement = await backend.verifyPurchase(purchase).catch((cause: unknown) => {
      throw cause instanceof BillingError ? cause : new BillingError('unverified', 'verifyPurchase failed', { cause });
    });
    assertSameLogin(generation);
    await writeStoredValue(database, CACHED_ENTITLEMENT, { entitlement, verifiedAt: clock.getCurrentTime().getTime() });
    await notifyListeners();
    return entitlement;
  }

  return {
    getEntitlement,
    notifyListeners,
    isDue: async () => isVerificationDue(await readStoredValue(database, CACHED_ENTITLEMENT), clock.getCurrentTime()),
    createVerifyToken() {
      const generation = loginGeneration;
      return (token) => enqueueVerification(() => verifyAndCache(token, generation));
    },
    async clearEntitlement() {
      loginGeneration += 1;
      await deleteStoredValue(database, CACHED_ENTITLEMENT);
      await notifyListeners();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { BillingError } from '@/core/services/billing';

import type { PurchaseInput, SimulatedPurchase } from './simulatedPurchase';

export interface StoreControl {
  listPurchases(storeAccountId: string): Promise<SimulatedPurchase[]>;
  addPurchase(input: PurchaseInput): Promise<SimulatedPurchase>;
  changePurchase(token: string, changes: Partial<SimulatedPurchase>): Promise<SimulatedPurchase>;
  /** Makes the server APIs answer `status` to every path that ends in `pathSuffix`, such as a purchase's token. */
  addFault(pathSuffix: string, status: number): Promise<void>;
}

/** An HTTP client of the store simulator's control routes. */
export function createStoreControl(simulatorUrl: string): StoreControl {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const init = { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(`${simulatorUrl}/control${path}`, init).catch((cause: unknown) => {
      throw new BillingError('storeUnavailable', `The store simulator at ${simulatorUrl} did not respond`, { cause });
    });
    if (!response.ok) {
      throw new BillingError('storeUnavailable', `${method} /control${path} returned status ${response.status}`);
    }
    return response.json();
  }

  return {
    listPurchases: (storeAccountId) => sendRequest('GET', `/accounts/${encodeURIComponent(storeAccountId)}/purchases`),
    addPurchase: (input) => sendRequest('POST', '/purchases', input),
    changePurchase: (token, changes) => sendRequest('PATCH', `/purchases/${token}`, changes),
    addFault: (pathSuffix, status) => sendRequest('PUT', '/fault', { pathSuffix, status }),
  };
}

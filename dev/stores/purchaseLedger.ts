import { randomInt, randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import type { StoreName } from '../../functions/contract';
import { DEV_PLANS } from './catalog';
import type { PurchaseInput, SimulatedPurchase } from './simulatedPurchase';

export interface PurchaseLedger {
  addPurchase(input: PurchaseInput): SimulatedPurchase;
  findPurchase(token: string): SimulatedPurchase | undefined;
  listPurchases(storeAccountId: string): SimulatedPurchase[];
  changePurchase(token: string, changes: Partial<SimulatedPurchase>): SimulatedPurchase;
}

function createToken(store: StoreName): string {
  return store === 'appStore' ? `20${randomInt(10 ** 13, 10 ** 14)}` : `play.${randomUUID()}`;
}

export function createPurchaseLedger(): PurchaseLedger {
  const purchasesByToken = new Map<string, SimulatedPurchase>();

  return {
    addPurchase(input) {
      const plan = DEV_PLANS.find(({ id }) => id === input.productId);
      const dayCount = (input.inTrial ? plan?.trialDayCount : plan?.periodDayCount) ?? 1;
      const purchase: SimulatedPurchase = {
        token: createToken(input.store),
        storeAccountId: randomUUID(),
        userId: null,
        state: 'active',
        expiresAt: Date.now() + dayCount * millisecondsInDay,
        inTrial: false,
        isFinished: false,
        isSandbox: false,
        ...input,
      };
      purchasesByToken.set(purchase.token, purchase);
      return purchase;
    },
    findPurchase: (token) => purchasesByToken.get(token),
    listPurchases: (storeAccountId) =>
      [...purchasesByToken.values()].filter((purchase) => purchase.storeAccountId === storeAccountId),
    changePurchase(token, changes) {
      const purchase = purchasesByToken.get(token);
      if (!purchase) {
        throw new RangeError(`No purchase has token ${token}`);
      }
      return Object.assign(purchase, changes);
    },
  };
}

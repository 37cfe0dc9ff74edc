import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { RequestError } from '@/core/requestError';
import { DEV_PRODUCT_IDS } from '@/dev/stores/catalog';
import { createFakeStore } from '@/dev/stores/createFakeStore';
import { createBilling } from '@/lib/billing/createBilling';
import { createDatabase } from '@/lib/database/createDatabase';
import { setUpBackendFixture } from '@/test/functions/backendFixture';
import { openSqlConnection } from '@/test/helpers/sqlConnection';
import { createTestClock } from '@/test/helpers/testClock';

const { monthly: MONTHLY, yearly: YEARLY } = DEV_PRODUCT_IDS;

const fixture = setUpBackendFixture();
let backend, uid, storeAccountId, store, database, clock, billing, verifyPurchase;

function launchApp() {
  store = createFakeStore({ simulatorUrl: fixture.stack.storeSimulatorUrl, storeAccountId });
  billing = createBilling({ store, backend, database, clock, productIds: DEV_PRODUCT_IDS });
}

beforeEach(async () => {
  ({ backend, uid } = await fixture.createConnectedUser());
  verifyPurchase = jest.spyOn(backend, 'verifyPurchase');
  storeAccountId = randomUUID();
  database = createDatabase(openSqlConnection());
  clock = createTestClock(new Date().toISOString());
  launchApp();
});

function failNextVerification() {
  verifyPurchase.mockRejectedValueOnce(new RequestError('network', 'No network'));
}

function addPurchase(fields = {}) {
  return fixture.stores.addPurchase({ store: 'appStore', productId: YEARLY, storeAccountId, userId: uid, ...fields });
}

async function getStorePurchase() {
  return (await fixture.stores.listPurchases(storeAccountId))[0];
}

async function isPro() {
  return (await billing.getEntitlement()).isPro;
}

describe('getProducts', () => {
  test('lists the yearly plan first', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: YEARLY, period: 'yearly', displayPrice: '$59.99', trialDayCount: 7 },
      { id: MONTHLY, period: 'monthly', displayPrice: '$7.99', trialDayCount: null },
    ]);
  });

  test('rejects when the store offers neither plan', async () => {
    const productIds = { monthly: 'unknown.monthly', yearly: 'unknown.yearly' };
    const products = createBilling({ store, backend, database, clock, productIds }).getProducts();
    await expect(products).rejects.toMatchObject({ reason: 'storeUnavailable' });
  });
});

describe('purchaseProduct', () => {
  test('starts the trial of the yearly plan', async () => {
    expect(await billing.purchaseProduct(YEARLY)).toBe('purchased');
    expect(await billing.getEntitlement()).toMatchObject({ isPro: true, productId: YEARLY, inTrial: true });
  });

  test('attaches the uid and finishes the purchase', async () => {
    await billing.purchaseProduct(MONTHLY);
    expect(await getStorePurchase()).toMatchObject({ userId: uid, isFinished: true });
  });

  test('changes nothing when the user cancels', async () => {
    store.setNextOutcome('cancel');
    expect(await billing.purchaseProduct(YEARLY)).toBe('cancelled');
    expect(await isPro()).toBe(false);
  });

  test.each([
    ['deny', 'declined'],
    ['fail', 'purchaseFailed'],
    ['timeout', 'timeout'],
  ])('the outcome %s rejects with the reason %s', async (outcome, reason) => {
    store.setNextOutcome(outcome);
    await expect(billing.purchaseProduct(YEARLY)).rejects.toMatchObject({ reason });
    expect(await isPro()).toBe(false);
  });

  test('notifies the listeners when a pending purchase is approved', async () => {
    store.setNextOutcome('pending');
    expect(await billing.purchaseProduct(YEARLY)).toBe('pending');
    const change = new Promise((resolve) => billing.onChange(resolve));
    await store.approvePendingPurchase();
    expect(await change).toMatchObject({ isPro: true });
    await billing.syncEntitlement();
  });

  test('restores a plan that the store account already owns', async () => {
    await addPurchase();
    expect(await billing.purchaseProduct(YEARLY)).toBe('purchased');
    expect(await fixture.stores.listPurchases(storeAccountId)).toHaveLength(1);
  });

  test('charges nothing without a Firebase user', async () => {
    await backend.signOut();
    await expect(billing.purchaseProduct(YEARLY)).rejects.toMatchObject({ reason: 'notConnected' });
    expect(await fixture.stores.listPurchases(storeAccountId)).toEqual([]);
  });

  test('leaves an unverified purchase unfinished', async () => {
    failNextVerification();
    await expect(billing.purchaseProduct(YEARLY)).rejects.toMatchObject({ reason: 'unverified' });
    expect(await getStorePurchase()).toMatchObject({ isFinished: false });
  });

  test('succeeds when the store cannot finish the purchase', async () => {
    jest.spyOn(store, 'finishPurchase').mockRejectedValue(new Error('Service disconnected'));
    expect(await billing.purchaseProduct(YEARLY)).toBe('purchased');
  });
});

describe('restorePurchases', () => {
  test('finds nothing for a new store account', async () => {
    expect(await billing.restorePurchases()).toBe('nothingToRestore');
  });

  test("restores the store account's subscription", async () => {
    await addPurchase({ isFinished: true });
    expect(await billing.restorePurchases()).toBe('restored');
    expect(await isPro()).toBe(true);
  });

  test("rejects for another login's subscription", async () => {
    await addPurchase({ userId: randomUUID() });
    await expect(billing.restorePurchases()).rejects.toMatchObject({ reason: 'otherLogin' });
  });

  test("restores its own subscription beside another login's", async () => {
    await addPurchase({ userId: randomUUID() });
    await addPurchase({ productId: MONTHLY });
    expect(await billing.restorePurchases()).toBe('restored');
  });
});

describe('syncEntitlement', () => {
  test('verifies a paid purchase at the next launch', async () => {
    await billing.syncEntitlement();
    failNextVerification();
    await Promise.allSettled([billing.purchaseProduct(YEARLY)]);
    launchApp();
    await billing.syncEntitlement();
    expect(await isPro()).toBe(true);
  });

  test('finds a subscription from another phone while the store is unavailable', async () => {
    const { token } = await addPurchase({ store: 'playStore', storeAccountId: randomUUID() });
    await backend.verifyPurchase({ store: 'playStore', token });
    store.setAvailable(false);
    await Promise.allSettled([billing.syncEntitlement()]);
    expect(await isPro()).toBe(true);
  });

  test.each([
    [millisecondsInDay - 1, 0],
    [millisecondsInDay, 1],
    [-1, 1],
  ])('%i ms after a verification, calls the server %i times', async (elapsedMs, expectedCallCount) => {
    await billing.purchaseProduct(YEARLY);
    verifyPurchase.mockClear();
    clock.advanceTime(elapsedMs);
    await billing.syncEntitlement();
    expect(verifyPurchase).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('verifies again at expiry', async () => {
    const { token } = await addPurchase({ expiresAt: Date.now() + 3_600_000 });
    await billing.syncEntitlement();
    await fixture.stores.changePurchase(token, { state: 'expired' });
    clock.advanceTime(2 * 3_600_000);
    await billing.syncEntitlement();
    expect(await isPro()).toBe(false);
  });

  test('keeps Pro when the verification at expiry fails', async () => {
    await billing.purchaseProduct(YEARLY);
    clock.advanceTime(8 * millisecondsInDay);
    failNextVerification();
    await expect(billing.syncEntitlement()).rejects.toMatchObject({ reason: 'unverified' });
    expect(await isPro()).toBe(true);
  });

  test('calls nothing without a Firebase user', async () => {
    await addPurchase();
    await backend.signOut();
    await billing.syncEntitlement();
    expect(verifyPurchase).not.toHaveBeenCalled();
  });
});

describe('the cache', () => {
  test.each([
    [3 * millisecondsInDay - 1, true],
    [3 * millisecondsInDay, false],
  ])('%i ms past expiresAt after a restart, isPro is %p', async (elapsedMs, expectedIsPro) => {
    await billing.purchaseProduct(YEARLY);
    clock.advanceTime((await billing.getEntitlement()).expiresAt + elapsedMs - clock.getCurrentTime().getTime());
    launchApp();
    expect(await isPro()).toBe(expectedIsPro);
  });

  test('is empty after clearEntitlement', async () => {
    await billing.purchaseProduct(YEARLY);
    await billing.clearEntitlement();
    expect(await isPro()).toBe(false);
  });

  test('is not written by a response that arrives after clearEntitlement', async () => {
    verifyPurchase.mockImplementationOnce(async (purchase) => {
      await billing.clearEntitlement();
      return backend.verifyPurchase(purchase);
    });
    await expect(billing.purchaseProduct(YEARLY)).rejects.toMatchObject({ reason: 'notConnected' });
    expect(await database.selectRows('SELECT key FROM stored_values')).toEqual([]);
  });

  test('is not written by a purchase that completes after clearEntitlement', async () => {
    await Promise.allSettled([billing.purchaseProduct(YEARLY), billing.clearEntitlement()]);
    expect(verifyPurchase).not.toHaveBeenCalled();
  });
});

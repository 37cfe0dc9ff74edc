import { randomUUID } from 'node:crypto';

import { setUpBackendFixture } from './backendFixture';

const YEARLY = 'pacelight.pro.yearly';
const MONTHLY = 'pacelight.pro.monthly';
const FUTURE_MS = Date.parse('2099-01-01T00:00:00Z');
const PAST_MS = Date.parse('2020-01-01T00:00:00Z');
const PRO = { isPro: true, productId: YEARLY, expiresAt: FUTURE_MS, inTrial: false };
const FREE = { isPro: false, productId: null, expiresAt: null, inTrial: false };
const SETTINGS = {
  budgetEnabled: true,
  rejectedEnabled: false,
  stoppedEnabled: true,
  jumpEnabled: false,
  budgetThresholdPct: 75,
  jumpThresholdPct: 120,
};

const fixture = setUpBackendFixture();
let backend;
let uid;

beforeEach(async () => {
  ({ backend, uid } = await fixture.createConnectedUser());
});

async function addPurchase(store, fields = {}) {
  const input = { store, productId: YEARLY, userId: uid, expiresAt: FUTURE_MS, ...fields };
  return { store, token: (await fixture.stores.addPurchase(input)).token };
}

async function addVerifiedPurchase(store, fields = {}) {
  const purchase = await addPurchase(store, fields);
  await backend.verifyPurchase(purchase);
  return purchase;
}

describe.each(['appStore', 'playStore'])('verifyPurchase for %s', (store) => {
  test.each(['active', 'cancelled', 'gracePeriod'])('a subscription in the state %s is Pro', async (state) => {
    expect(await backend.verifyPurchase(await addPurchase(store, { state }))).toEqual(PRO);
  });

  test.each(['expired', 'refunded', 'onHold'])('a subscription in the state %s is not Pro', async (state) => {
    expect(await backend.verifyPurchase(await addPurchase(store, { state }))).toEqual(FREE);
  });

  test('a cancelled subscription past its expiry is not Pro', async () => {
    const purchase = await addPurchase(store, { state: 'cancelled', expiresAt: PAST_MS });
    expect(await backend.verifyPurchase(purchase)).toEqual(FREE);
  });

  test('reports a trial', async () => {
    expect(await backend.verifyPurchase(await addPurchase(store, { inTrial: true }))).toEqual({
      ...PRO,
      inTrial: true,
    });
  });

  test('writes the entitlement document', async () => {
    await addVerifiedPurchase(store);
    expect(await fixture.readDocument(`entitlements/${uid}`)).toEqual(PRO);
  });

  test('compares the account id in lower case', async () => {
    expect(await backend.verifyPurchase(await addPurchase(store, { userId: uid.toUpperCase() }))).toEqual(PRO);
  });

  test("refuses another user's purchase", async () => {
    const purchase = await addPurchase(store, { userId: randomUUID() });
    await expect(backend.verifyPurchase(purchase)).rejects.toMatchObject({ reason: 'otherLogin' });
    expect(await fixture.readDocument(`entitlements/${uid}`)).toBeNull();
  });

  test('gives a purchase made outside the app to its first caller only', async () => {
    const purchase = await addVerifiedPurchase(store, { userId: null });
    const otherUser = await fixture.createConnectedUser();
    await expect(otherUser.backend.verifyPurchase(purchase)).rejects.toMatchObject({ reason: 'otherLogin' });
    expect(await backend.verifyPurchase(purchase)).toEqual(PRO);
  });

  test('refuses an unknown product', async () => {
    const purchase = await addPurchase(store, { productId: 'pacelight.stickers' });
    await expect(backend.verifyPurchase(purchase)).rejects.toMatchObject({ reason: 'unknownPurchase' });
  });

  test.each(['2000000000000001', 'not a/token?'])('refuses the unknown token %p', async (token) => {
    await expect(backend.verifyPurchase({ store, token })).rejects.toMatchObject({ reason: 'unknownPurchase' });
  });

  test('finds a renewal without being given the purchase', async () => {
    const { token } = await addVerifiedPurchase(store, { expiresAt: PAST_MS });
    await fixture.stores.changePurchase(token, { expiresAt: FUTURE_MS });
    expect(await backend.verifyPurchase(null)).toEqual(PRO);
  });

  test('ends Pro after a refund', async () => {
    const { token } = await addVerifiedPurchase(store);
    await fixture.stores.changePurchase(token, { state: 'refunded' });
    expect(await backend.verifyPurchase(null)).toEqual(FREE);
  });

  test.each([401, 429, 500])('keeps Pro when the store answers %i', async (status) => {
    const { token } = await addVerifiedPurchase(store);
    await fixture.stores.addFault(token, status);
    expect(await backend.verifyPurchase(null)).toEqual(PRO);
  });

  test('reports an outage instead of ending Pro when a renewal cannot be checked', async () => {
    const { token } = await addVerifiedPurchase(store, { expiresAt: PAST_MS });
    await fixture.stores.addFault(token, 500);
    await expect(backend.verifyPurchase(null)).rejects.toMatchObject({ code: 'serverError' });
  });

  test('logs no token when the store fails', async () => {
    const purchase = await addPurchase(store);
    await fixture.stores.addFault(purchase.token, 503);
    await expect(backend.verifyPurchase(purchase)).rejects.toMatchObject({ code: 'serverError' });
    expect(fixture.stack.getLogs()).not.toContain(purchase.token);
  });
});

describe('verifyPurchase', () => {
  test('refuses an anonymous caller', async () => {
    const purchase = await addPurchase('appStore', { userId: null });
    const anonymousBackend = fixture.createBackend();
    await anonymousBackend.ensureUser();
    await expect(anonymousBackend.verifyPurchase(purchase)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a signed-out caller', async () => {
    await expect(fixture.createBackend().verifyPurchase(null)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test.each([
    { store: 'otherStore', token: '1' },
    { store: 'appStore', token: '' },
    { store: 'playStore', token: '..' },
  ])('refuses the malformed purchase %p', async (purchase) => {
    await expect(backend.verifyPurchase(purchase)).rejects.toMatchObject({ code: 'refused' });
  });

  test('a user without purchases is not Pro', async () => {
    expect(await backend.verifyPurchase(null)).toEqual(FREE);
  });

  test('counts the latest expiry of several purchases', async () => {
    await addVerifiedPurchase('appStore');
    const earlierPurchase = await addPurchase('playStore', { productId: MONTHLY, expiresAt: FUTURE_MS - 1000 });
    expect(await backend.verifyPurchase(earlierPurchase)).toEqual(PRO);
  });

  test("reads the requested subscription among an Apple Account's several", async () => {
    await addPurchase('appStore', { storeAccountId: uid, state: 'expired' });
    expect(await backend.verifyPurchase(await addPurchase('appStore', { storeAccountId: uid }))).toEqual(PRO);
  });

  test("finds a purchase in Apple's sandbox after error 4040010", async () => {
    expect(await backend.verifyPurchase(await addPurchase('appStore', { isSandbox: true }))).toEqual(PRO);
  });

  test("finds a purchase in Apple's sandbox after a 401", async () => {
    const purchase = await addPurchase('appStore', { isSandbox: true });
    await fixture.stores.addFault(`/production/inApps/v1/subscriptions/${purchase.token}`, 401);
    expect(await backend.verifyPurchase(purchase)).toEqual(PRO);
  });

  test("reports an outage when Apple's production API answers 401 for a production purchase", async () => {
    const purchase = await addPurchase('appStore');
    await fixture.stores.addFault(`/production/inApps/v1/subscriptions/${purchase.token}`, 401);
    await expect(backend.verifyPurchase(purchase)).rejects.toMatchObject({ code: 'serverError' });
  });

  test('ends Pro when the Apple Account subscribes again for another login', async () => {
    const { token } = await addVerifiedPurchase('appStore');
    await fixture.stores.changePurchase(token, { userId: randomUUID() });
    expect(await backend.verifyPurchase(null)).toEqual(FREE);
  });

  test('a pending Google purchase is not Pro', async () => {
    expect(await backend.verifyPurchase(await addPurchase('playStore', { state: 'pending' }))).toEqual(FREE);
  });

  test('a token that Google has forgotten is not an outage', async () => {
    const { token } = await addVerifiedPurchase('playStore', { state: 'expired' });
    await fixture.stores.addFault(token, 410);
    expect(await backend.verifyPurchase(null)).toEqual(FREE);
  });
});

describe('alert settings', () => {
  test('are null before the first save', async () => {
    expect(await backend.fetchAlertSettings()).toBeNull();
  });

  test('are read back after a save', async () => {
    await backend.saveAlertSettings(SETTINGS);
    expect(await backend.fetchAlertSettings()).toEqual(SETTINGS);
  });

  test('give forbidden when the rules refuse them', async () => {
    const saving = backend.saveAlertSettings({ ...SETTINGS, budgetThresholdPct: 0 });
    await expect(saving).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('deleteAccount', () => {
  test.each(['alertSettings', 'entitlements'])('deletes the document in %s', async (collectionId) => {
    await backend.saveAlertSettings(SETTINGS);
    await addVerifiedPurchase('appStore');
    await backend.deleteAccount();
    expect(await fixture.readDocument(`${collectionId}/${uid}`)).toBeNull();
  });

  test('deletes the claim on a purchase', async () => {
    const purchase = await addVerifiedPurchase('playStore', { userId: null });
    await backend.deleteAccount();
    const otherUser = await fixture.createConnectedUser();
    expect(await otherUser.backend.verifyPurchase(purchase)).toEqual(PRO);
  });

  test('deletes the Firebase user', async () => {
    expect(await fixture.hasAuthUser(uid)).toBe(true);
    await backend.deleteAccount();
    expect(await fixture.hasAuthUser(uid)).toBe(false);
  });

  test("keeps another user's documents", async () => {
    await addVerifiedPurchase('appStore');
    await (await fixture.createConnectedUser()).backend.deleteAccount();
    expect(await backend.verifyPurchase(null)).toEqual(PRO);
  });

  test('succeeds when it is repeated', async () => {
    await backend.deleteAccount();
    await expect(backend.deleteAccount()).resolves.toBeUndefined();
  });

  test('refuses a signed-out caller', async () => {
    await expect(fixture.createBackend().deleteAccount()).rejects.toMatchObject({ code: 'forbidden' });
  });
});

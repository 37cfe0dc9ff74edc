import { StoreBilling } from '@/modules/store-billing';

import { nativeStore } from './nativeStore';

jest.mock('@/modules/store-billing', () => ({ StoreBilling: { getProducts: jest.fn(), purchaseProduct: jest.fn() } }));

test.each([
  ['P1W', 7],
  ['P7D', 7],
  ['P1W3D', 10],
  [undefined, null],
])('converts the trial period %p to %p days', async (trialPeriod, trialDayCount) => {
  StoreBilling.getProducts.mockResolvedValue([{ id: 'yearly', displayPrice: '$59.99', trialPeriod }]);
  expect(await nativeStore.getProducts(['yearly'])).toEqual([{ id: 'yearly', displayPrice: '$59.99', trialDayCount }]);
});

test.each([
  ['ERR_STORE_UNAVAILABLE', 'storeUnavailable'],
  ['ERR_DECLINED', 'declined'],
  ['ERR_UNEXPECTED', 'purchaseFailed'],
])('converts the error code %s to the reason %s', async (code, reason) => {
  StoreBilling.purchaseProduct.mockRejectedValue(Object.assign(new Error('Native failure'), { code }));
  await expect(nativeStore.purchaseProduct('yearly', 'uid')).rejects.toMatchObject({ reason });
});

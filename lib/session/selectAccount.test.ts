import { createTestServices } from '@/test/helpers/createTestServices';
import { SHOP_LOGIN } from '@/test/session/shopLogin';

import { reconcileSelectedAccount, selectAccount } from './selectAccount';

test.each([
  ['a free user keeps the first account', false, 'a2_shop'],
  ['a Pro user switches the account', true, 'a2_outlet'],
])('%s', async (_, isPro, expected) => {
  const { runtime } = await createTestServices({ login: SHOP_LOGIN, isPro });
  await selectAccount(runtime, { ...runtime.store.getState().selectedAccount, id: 'a2_outlet' });
  expect(runtime.store.getState().selectedAccount.id).toBe(expected);
});

test.each([
  ['a complete directory without the account clears the selection', 0, undefined],
  ['an incomplete directory without the account keeps the selection', 1, 'a2_shop'],
])('%s', async (_, unreadableCount, expected) => {
  const { runtime } = await createTestServices({ login: SHOP_LOGIN });
  await reconcileSelectedAccount(runtime, { businesses: [], accounts: [], unreadableCount });
  expect(runtime.store.getState().selectedAccount?.id).toBe(expected);
});

import { FREE_ENTITLEMENT } from '@/core/services/billing';
import { createTestServices } from '@/test/helpers/createTestServices';
import { buildCampaign } from '@/test/helpers/entityFixtures';
import { SHOP_LOGIN } from '@/test/session/shopLogin';

import { submitWrite } from './submitWrite';

const PAUSE = { entity: buildCampaign({ accountId: 'a2_shop' }), changes: { configuredStatus: 'PAUSED' } };

test.each([
  ['a free user', { isPro: false }, 'notPro'],
  ['an offline user', { isPro: true, isOffline: true }, 'offline'],
])('blocks the write of %s without a request', async (_, options, reason) => {
  const { runtime, reddit } = await createTestServices({ login: SHOP_LOGIN, ...options });
  expect([await submitWrite(runtime, PAUSE), reddit.requests]).toEqual([{ kind: 'blocked', reason }, []]);
});

test('drops an unsent write when Pro ends', async () => {
  const { runtime, reddit } = await createTestServices({ login: SHOP_LOGIN, isPro: true });
  const pendingOutcome = submitWrite(runtime, PAUSE);
  runtime.store.setState({ entitlement: FREE_ENTITLEMENT });
  expect([await pendingOutcome, reddit.requests]).toEqual([{ kind: 'dropped' }, []]);
});

import { createTestServices } from '@/test/helpers/createTestServices';

import { buildAuthorizeUrl } from '../core/authorization';
import { createSignInFlow } from './createSignInFlow';
import { createPendingSignIn } from './pendingSignIn';

test('two flows that receive the same return link exchange its code once', async () => {
  const { runtime, services } = await createTestServices({});
  const { backend, browserSession, settings } = services;
  browserSession.userAction = 'founder';
  const authorizeUrl = buildAuthorizeUrl(settings, await createPendingSignIn(services));
  const returnUrl = await browserSession.openAuthSession(authorizeUrl);

  await Promise.all([createSignInFlow(runtime).handleLink(returnUrl), createSignInFlow(runtime).handleLink(returnUrl)]);

  expect(backend.calls.filter((name) => name === 'exchangeCode')).toHaveLength(1);
});

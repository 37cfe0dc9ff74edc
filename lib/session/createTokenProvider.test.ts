import { RequestError } from '@/core/requestError';
import { createTestServices } from '@/test/helpers/createTestServices';

import { createTokenProvider } from './createTokenProvider';

async function createProviderWithExpiredToken() {
  const { runtime, services } = await createTestServices({ login: 'founder' });
  services.clock.advanceTime(2 * 3_600_000);
  const provider = createTokenProvider(runtime, new AbortController().signal, jest.fn());
  return { provider, backend: services.backend };
}

test('a request that shares the refresh of restoreBackendUser does not fail with the Firebase sign-in', async () => {
  const { provider, backend } = await createProviderWithExpiredToken();
  jest.spyOn(backend, 'signInWithCustomToken').mockRejectedValue(new RequestError('network', 'Sign-in failed'));

  const results = await Promise.allSettled([provider.restoreBackendUser(), provider.getAccessToken()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('overlapping calls of restoreBackendUser sign in once', async () => {
  const { provider, backend } = await createProviderWithExpiredToken();
  const signIn = jest.spyOn(backend, 'signInWithCustomToken');

  const firstRestore = provider.restoreBackendUser();
  await new Promise((resolve) => setImmediate(resolve));
  await Promise.all([firstRestore, provider.restoreBackendUser()]);

  expect(signIn).toHaveBeenCalledTimes(1);
});

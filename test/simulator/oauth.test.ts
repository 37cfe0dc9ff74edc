import { setUpSimulator, USER_AGENT } from './setUpSimulator';

const simulator = setUpSimulator();

const REDIRECT_URI = 'https://example.com/return';

async function submitAuthorizePage(form, duration = 'permanent') {
  const { authorizeUrl, clientId } = simulator.reddit;
  const query = new URLSearchParams({
    client_id: clientId,
    response_type: 'code',
    redirect_uri: REDIRECT_URI,
    scope: 'adsread adsedit',
    state: 'abc',
    duration,
  });
  const response = await fetch(`${authorizeUrl}?${query}`, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  return new URL(response.headers.get('Location'));
}

async function postForm(endpoint, form, secret = simulator.reddit.clientSecret) {
  const { origin, clientId } = simulator.reddit;
  const headers = { Authorization: `Basic ${btoa(`${clientId}:${secret}`)}`, 'User-Agent': USER_AGENT };
  const response = await fetch(`${origin}/api/v1/${endpoint}`, {
    method: 'POST',
    headers,
    body: new URLSearchParams(form),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

function exchangeCode(code, secret) {
  return postForm('access_token', { grant_type: 'authorization_code', code, redirect_uri: REDIRECT_URI }, secret);
}

function fetchMe(accessToken) {
  return fetch(`${simulator.reddit.apiBaseUrl}/me`, { headers: { Authorization: `Bearer ${accessToken}` } });
}

test('a code from the authorize page gives a token for the chosen login', async () => {
  const redirectUrl = await submitAuthorizePage({ login: 'empty' });

  const { body } = await exchangeCode(redirectUrl.searchParams.get('code'));

  expect((await (await fetchMe(body.access_token)).json()).data.reddit_username).toBe('paperkite_studio');
});

test('declining redirects with access_denied', async () => {
  expect((await submitAuthorizePage({ decline: '' })).href).toBe(`${REDIRECT_URI}?state=abc&error=access_denied#_`);
});

test('a temporary grant has no refresh token', async () => {
  const redirectUrl = await submitAuthorizePage({ login: 'empty' }, 'temporary');

  const { body } = await exchangeCode(redirectUrl.searchParams.get('code'));

  expect(Object.keys(body)).toEqual(['access_token', 'token_type', 'expires_in', 'scope']);
});

test.each([
  ['used', (code) => exchangeCode(code)],
  ['ten minutes old', () => simulator.clock.advanceTime(600_000)],
])('a code that is %s gives 200 with invalid_grant', async (_, invalidateCode) => {
  const code = simulator.reddit.issueCode('empty', REDIRECT_URI);
  await invalidateCode(code);

  expect(await exchangeCode(code)).toEqual({ status: 200, body: { error: 'invalid_grant' } });
});

test('a wrong client secret gives 401', async () => {
  expect((await exchangeCode(simulator.reddit.issueCode('empty', REDIRECT_URI), 'wrong')).status).toBe(401);
});

test('revoking a refresh token invalidates it and its access token', async () => {
  const { accessToken, refreshToken } = simulator.reddit.issueTokens('empty');

  await postForm('revoke_token', { token: refreshToken });

  expect((await postForm('access_token', { grant_type: 'refresh_token', refresh_token: refreshToken })).status).toBe(
    400,
  );
  expect((await fetchMe(accessToken)).status).toBe(401);
});

test('a default user agent is throttled after ten requests', async () => {
  const { accessToken } = simulator.reddit.issueTokens('empty');
  for (let index = 0; index < 10; index++) await fetchMe(accessToken);

  const response = await fetchMe(accessToken);

  expect([response.status, response.headers.get('RateLimit')]).toEqual([
    429,
    '"ads-business-manager";r=90;t=60,"default-user-agent";r=0;t=60',
  ]);
});

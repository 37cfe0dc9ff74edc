import { createHash } from 'node:crypto';

import { DEV_OAUTH_CODE_SECRET } from '@/dev/backend/createEmulatorProject';
import { encodeOAuthState } from '@/functions/contract';
import { encryptCode } from '@/functions/signIn/encryptedCode';
import { deriveUserId } from '@/functions/signIn/userId';

import { setUpBackendFixture } from './backendFixture';

const RETURN_URL = 'pacelight://oauth-return';
const VERIFIER = 'verifier-of-this-attempt';
const CHALLENGE = createHash('sha256').update(VERIFIER).digest('hex');
const STATE = encodeOAuthState({ nonce: 'nonce', challenge: CHALLENGE, returnUrl: RETURN_URL });

const fixture = setUpBackendFixture();
let reddit;
let backend;

beforeEach(() => {
  reddit = fixture.stack.reddit;
  reddit.reset();
  backend = fixture.createBackend();
});

function requestRedirect(query) {
  return fetch(`${fixture.stack.oauthRedirectUrl}?${new URLSearchParams(query)}`, { redirect: 'manual' });
}

async function getReturnLink(query) {
  return new URL((await requestRedirect(query)).headers.get('location'));
}

async function authorizeLogin(redditCode = reddit.issueCode('founder', fixture.stack.oauthRedirectUrl)) {
  await backend.ensureUser();
  return (await getReturnLink({ code: redditCode, state: STATE })).searchParams.get('code');
}

function refreshTokens(refreshToken, includeCustomToken = false) {
  return backend.refreshAccessToken(refreshToken, { includeCustomToken });
}

describe('handleOAuthRedirect', () => {
  test('forwards a code and the unchanged state to the return address', async () => {
    const { href } = await getReturnLink({ code: 'reddit-code', state: STATE });
    expect(href).toMatch(new RegExp(`^pacelight://oauth-return\\?code=[\\w.-]+&state=${STATE}$`));
  });

  test("keeps Reddit's code out of the return link", async () => {
    expect((await getReturnLink({ code: 'reddit-code', state: STATE })).href).not.toContain('reddit-code');
  });

  test('forwards an error as one parameter', async () => {
    const { href } = await getReturnLink({ error: 'access_denied&code=1', state: STATE });
    expect(href).toBe(`pacelight://oauth-return?error=access_denied%26code%3D1&state=${STATE}`);
  });

  test.each(['otherapp://oauth-return', `${RETURN_URL}/other`, 'pacelight://oauth', ''])(
    'refuses the unlisted return address %p',
    async (returnUrl) => {
      const state = encodeOAuthState({ nonce: 'nonce', challenge: CHALLENGE, returnUrl });
      expect((await requestRedirect({ code: 'reddit-code', state })).status).toBe(400);
    },
  );

  test.each([
    ['no state', { code: 'reddit-code' }],
    ['a malformed state', { code: 'reddit-code', state: 'malformed' }],
    [
      'no challenge',
      { code: 'reddit-code', state: encodeOAuthState({ nonce: 'n', challenge: '', returnUrl: RETURN_URL }) },
    ],
    ['neither a code nor an error', { state: STATE }],
    ['an oversized code', { code: 'x'.repeat(2049), state: STATE }],
  ])('refuses a request with %s', async (_, query) => {
    expect((await requestRedirect(query)).status).toBe(400);
  });
});

describe('exchangeCode', () => {
  test("returns Reddit's tokens and a custom token", async () => {
    expect(await backend.exchangeCode(await authorizeLogin(), VERIFIER)).toEqual({
      accessToken: expect.stringMatching(/^access-/),
      refreshToken: expect.stringMatching(/^refresh-/),
      expiresAt: expect.any(Number),
      scopes: ['adsread', 'adsedit'],
      customToken: expect.any(String),
    });
  });

  test('derives expiresAt from expires_in', async () => {
    reddit.configure({ accessTokenLifetimeSeconds: 240 * 3600 });
    const { expiresAt } = await backend.exchangeCode(await authorizeLogin(), VERIFIER);
    expect(Math.round((expiresAt - Date.now()) / 3_600_000)).toBe(240);
  });

  test('signs in with the uid of the Reddit login', async () => {
    const { customToken } = await backend.exchangeCode(await authorizeLogin(), VERIFIER);
    await backend.signInWithCustomToken(customToken);
    expect(await backend.getUserId()).toBe(deriveUserId(reddit.getLogin('founder').redditUserId));
  });

  test('refuses a wrong verifier without spending the code', async () => {
    await expect(backend.exchangeCode(await authorizeLogin(), 'other')).rejects.toMatchObject({ code: 'refused' });
    expect(reddit.requests).toEqual([]);
  });

  test('refuses a code that was not encrypted', async () => {
    await backend.ensureUser();
    const code = reddit.issueCode('founder', fixture.stack.oauthRedirectUrl);
    await expect(backend.exchangeCode(code, VERIFIER)).rejects.toMatchObject({ code: 'refused' });
  });

  test('refuses a reused code', async () => {
    const code = await authorizeLogin();
    await backend.exchangeCode(code, VERIFIER);
    await expect(backend.exchangeCode(code, VERIFIER)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test.each([
    [8, 'fulfilled'],
    [10, 'rejected'],
  ])('the exchange of a code that is %i minutes old is %s', async (ageMinutes, expectedStatus) => {
    await backend.ensureUser();
    const claims = { code: reddit.issueCode('founder', fixture.stack.oauthRedirectUrl), challenge: CHALLENGE };
    const code = await encryptCode(claims, DEV_OAUTH_CODE_SECRET, new Date(Date.now() - ageMinutes * 60_000));
    const [result] = await Promise.allSettled([backend.exchangeCode(code, VERIFIER)]);
    expect(result.status).toBe(expectedStatus);
  });

  test('refuses a caller without a Firebase user', async () => {
    const code = await authorizeLogin();
    await backend.signOut();
    await expect(backend.exchangeCode(code, VERIFIER)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('fails when /me fails', async () => {
    reddit.addFault({ path: '/me', type: 'status', status: 500 });
    await expect(backend.exchangeCode(await authorizeLogin(), VERIFIER)).rejects.toMatchObject({ code: 'serverError' });
  });
});

describe('refreshAccessToken', () => {
  test('keeps the refresh token when Reddit returns none', async () => {
    const { refreshToken } = reddit.issueTokens('founder');
    expect((await refreshTokens(refreshToken)).refreshToken).toBe(refreshToken);
  });

  test("returns Reddit's replacement of the refresh token", async () => {
    reddit.configure({ rotatesRefreshTokens: true });
    const tokens = await refreshTokens(reddit.issueTokens('founder').refreshToken);
    expect(tokens.refreshToken).toBe(reddit.requests[0].responseBody.refresh_token);
  });

  test('restores a lost Firebase user on request', async () => {
    const { customToken } = await refreshTokens(reddit.issueTokens('founder').refreshToken, true);
    await backend.signInWithCustomToken(customToken);
    expect(await backend.getUserId()).toBe(deriveUserId(reddit.getLogin('founder').redditUserId));
  });

  test('returns the tokens without a custom token when /me fails', async () => {
    reddit.addFault({ path: '/me', type: 'status', status: 500 });
    const tokens = await refreshTokens(reddit.issueTokens('founder').refreshToken, true);
    expect(Object.keys(tokens).sort()).toEqual(['accessToken', 'expiresAt', 'refreshToken', 'scopes']);
  });

  test.each(['numeric', 'invalid_grant'])('reports a refusal in the %s form as unauthorized', async (form) => {
    reddit.configure({ badRefreshTokenError: form });
    await expect(refreshTokens('unknown-token')).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test.each([
    ['refused client credentials', { type: 'status', status: 401, body: { error: 401 } }],
    ['a 400 in HTML', { type: 'status', status: 400, body: '<h1>Bad Request</h1>' }],
    ['a 200 with another error', { type: 'status', status: 200, body: { error: 'unsupported_grant_type' } }],
    ['a 503 in HTML', { type: 'status', status: 503, body: '<h1>Unavailable</h1>' }],
    ['a rate limit', { type: 'rateLimit' }],
    ['a truncated body', { type: 'truncatedJson' }],
    ['a connection reset', { type: 'connectionReset' }],
    ['no response', { type: 'noResponse' }],
  ])('reports %s as an outage', async (_, fault) => {
    reddit.addFault({ path: '/access_token', ...fault });
    const { refreshToken } = reddit.issueTokens('founder');
    await expect(refreshTokens(refreshToken)).rejects.toMatchObject({ code: 'serverError' });
  });

  test('refuses an oversized token', async () => {
    await expect(refreshTokens('x'.repeat(4097))).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('revokeToken', () => {
  test('invalidates the refresh token', async () => {
    const { refreshToken } = reddit.issueTokens('founder');
    await backend.revokeToken(refreshToken);
    await expect(refreshTokens(refreshToken)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('reports an outage', async () => {
    reddit.addFault({ path: '/revoke_token', type: 'status', status: 500 });
    await expect(backend.revokeToken('refresh-token')).rejects.toMatchObject({ code: 'serverError' });
  });
});

describe('a whole session, with failures', () => {
  async function runSession() {
    const redditCode = reddit.issueCode('founder', fixture.stack.oauthRedirectUrl);
    const code = await authorizeLogin(redditCode);
    const { accessToken, refreshToken, customToken } = await backend.exchangeCode(code, VERIFIER);
    reddit.addFault({ path: '/access_token', type: 'status', status: 500, body: { echo: refreshToken } });
    await Promise.allSettled([refreshTokens(refreshToken)]);
    await backend.revokeToken(refreshToken);
    await Promise.allSettled([refreshTokens(refreshToken)]);
    return [redditCode, code, VERIFIER, accessToken, refreshToken, customToken, reddit.clientSecret];
  }

  test('stores nothing', async () => {
    await runSession();
    expect(await fixture.listCollectionIds()).toEqual([]);
  });

  test('logs no code, token or secret', async () => {
    const initialLength = fixture.stack.getLogs().length;
    const credentials = await runSession();
    const logs = fixture.stack.getLogs().slice(initialLength);
    expect(logs).toContain('Reddit /access_token returned an unexpected response with status 500');
    expect(credentials.filter((credential) => logs.includes(credential))).toEqual([]);
  });

  test('sends the configured user agent with every request', async () => {
    await runSession();
    const userAgents = new Set(reddit.requests.map(({ headers }) => headers['user-agent']));
    expect([...userAgents]).toEqual(['server:app.pacelight.dev:1.0.0 (by /u/pacelight)']);
  });
});

describe('createBackend', () => {
  test('gives an anonymous user no user id', async () => {
    await backend.ensureUser();
    expect(await backend.getUserId()).toBeNull();
  });

  test('keeps the connected user in ensureUser', async () => {
    const user = await fixture.createConnectedUser();
    await user.backend.ensureUser();
    expect(await user.backend.getUserId()).toBe(user.uid);
  });

  test('leaves no user when a sign-in completes after signOut', async () => {
    const { customToken } = await refreshTokens(reddit.issueTokens('founder').refreshToken, true);
    await Promise.allSettled([backend.signInWithCustomToken(customToken), backend.signOut()]);
    expect(await backend.getUserId()).toBeNull();
  });

  test('rejects with timeout when a function does not answer in time', async () => {
    reddit.addFault({ path: '/revoke_token', type: 'noResponse' });
    const call = fixture.createBackend({ timeoutMs: 200 }).revokeToken('refresh-token');
    await expect(call).rejects.toMatchObject({ code: 'timeout' });
  });
});

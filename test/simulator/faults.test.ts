import { setUpSimulator } from './setUpSimulator';

const simulator = setUpSimulator();

beforeEach(() => {
  simulator.reddit.addLogin({ id: 'shop', accounts: [{ campaigns: [{ id: 'c1', name: 'Before' }] }] });
});

function sendControlRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(`${simulator.reddit.origin}/control${path}`, { method, headers, body: JSON.stringify(body) });
}

test('a fault skips its first matches and ends after its count', async () => {
  await sendControlRequest('POST', '/faults', {
    type: 'status',
    status: 503,
    method: 'GET',
    path: '^/me$',
    skip: 1,
    count: 2,
  });

  for (const path of ['/me', '/campaigns/c1', '/me', '/me', '/me']) await simulator.sendRequest('shop', 'GET', path);

  expect(simulator.reddit.requests.map(({ status }) => status)).toEqual([200, 200, 503, 503, 200]);
});

test.each([
  ['lostResponse', 'PAUSED'],
  ['connectionReset', 'ACTIVE'],
])('%s fails a pause and leaves the campaign %s', async (type, expectedStatus) => {
  simulator.reddit.addFault({ type });

  await expect(
    simulator.sendRequest('shop', 'PATCH', '/campaigns/c1', { configured_status: 'PAUSED' }),
  ).rejects.toThrow('fetch failed');

  expect(simulator.reddit.getEntity('c1').configured_status).toBe(expectedStatus);
});

test('a held response shows the state from before the hold', async () => {
  const fault = simulator.reddit.addFault({ type: 'hold', path: /campaigns/ });
  const pendingJson = simulator.fetchJson('shop', 'GET', '/campaigns/c1');
  await fault.matched;

  simulator.reddit.changeEntity('c1', { name: 'After' });
  fault.release();

  expect((await pendingJson).data.name).toBe('Before');
});

test('offline resets API connections and still serves the controls', async () => {
  await sendControlRequest('PATCH', '/behavior', { isOffline: true });
  await expect(simulator.sendRequest('shop', 'GET', '/me')).rejects.toThrow('fetch failed');

  await sendControlRequest('PATCH', '/behavior', { isOffline: false });

  expect((await simulator.sendRequest('shop', 'GET', '/me')).status).toBe(200);
});

test('a misspelled behavior is refused by name', async () => {
  const response = await sendControlRequest('PATCH', '/behavior', { latency: 300 });

  expect([response.status, (await response.json()).error]).toEqual([400, expect.stringContaining('"latency"')]);
});

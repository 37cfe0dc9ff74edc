import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ENDPOINTS } from './endpoints';
import { fetchResponse } from './fetchResponse';

test('the timeout covers a body that stalls after the headers', async () => {
  const server = createServer((_request, response) => response.write('{"data":'));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  try {
    await expect(
      fetchResponse({
        endpoint: ENDPOINTS.member,
        url,
        body: undefined,
        accessToken: 'token',
        userAgent: 'test',
        timeoutMs: 300,
        signal: undefined,
      }),
    ).rejects.toMatchObject({ code: 'timeout', message: 'GET /me timed out after 300 ms' });
  } finally {
    server.close().closeAllConnections();
  }
});

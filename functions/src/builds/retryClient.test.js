import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from '../../../dev/emulatorConfig.js';
import { FAKE_CI_HOSTNAME } from '../../../dev/fakeCiServer.js';
import { createFakeCiRetryClient } from '../../../dev/server/buildDependencies.js';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function sendRetryTo(handleRequest, { timeoutMs } = {}) {
  server = createServer(handleRequest);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return createFakeCiRetryClient({ port: server.address().port, timeoutMs }).sendRetryRequest({
    url: `https://${FAKE_CI_HOSTNAME}/runs/7/retry`,
    authorization: 'Bearer secret',
  });
}

test('posts to the address with the Authorization value', async () => {
  const requests = [];

  await sendRetryTo(({ method, url, headers }, response) => {
    requests.push([method, url, headers.authorization]);
    response.end();
  });

  expect(requests).toEqual([['POST', '/runs/7/retry', 'Bearer secret']]);
});

test('returns a redirect’s status instead of following it', async () => {
  const httpStatus = await sendRetryTo((request, response) => {
    response.writeHead(request.url === '/moved' ? 200 : 307, { location: '/moved' }).end();
  });

  expect(httpStatus).toBe(307);
});

test('times out when the CI does not answer', async () => {
  await expect(sendRetryTo(() => {}, { timeoutMs: 50 })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from '../../../dev/emulatorConfig.js';
import { FAKE_CI_HOSTNAME } from '../../../dev/fakeCiServer.js';
import { createFakeCiRetryClient } from '../../../dev/server/buildDependencies.js';
import { createRetryClient } from './retryClient.js';

describe('against a loopback server', () => {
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

  test('posts to the URL with the Authorization header', async () => {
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

  test('times out when the server does not respond', async () => {
    await expect(sendRetryTo(() => {}, { timeoutMs: 50 })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});

// No test in this block opens a socket or queries DNS.
describe('with a fake transport and resolver', () => {
  function createFakeRequest() {
    return jest.fn(() => {
      throw new Error('request was called');
    });
  }

  test.each([
    'http://ci.example.test/',
    'https://localhost/',
    'https://10.1.2.3/',
    'https://0x7f.1/',
    'https://2130706433/',
    'https://[::1]/',
  ])('makes no request to %s', async (url) => {
    const { sendRetryRequest } = createRetryClient({ request: createFakeRequest() });

    await expect(sendRetryRequest({ url })).rejects.toThrow('url must be a public HTTPS address');
  });

  test('gives the socket a lookup that rejects private addresses', async () => {
    const request = createFakeRequest();
    const { sendRetryRequest } = createRetryClient({
      request,
      lookup: (hostname, options, callback) => callback(null, [{ address: '10.1.2.3', family: 4 }]),
    });
    await expect(sendRetryRequest({ url: 'https://ci.example.test/' })).rejects.toThrow(
      'request was called',
    );

    const [, { lookup }] = request.mock.calls[0];

    await expect(promisify(lookup)('ci.example.test', {})).rejects.toThrow('private address');
  });
});

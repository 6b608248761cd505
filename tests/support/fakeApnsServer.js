import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../../dev/emulatorConfig.js';

// A self-signed certificate for the loopback address, with its P-256 key. Only tests trust it.
const cert = readFileSync('tests/fixtures/loopback-tls/certificate.pem', 'utf8');
const key = readFileSync('tests/fixtures/loopback-tls/key.pem', 'utf8');

/** Serves APNs's HTTP/2 API on loopback. A device token such as `410-Unregistered` names its reply. */
export async function startFakeApnsServer() {
  const requests = [];
  const server = createSecureServer({ cert, key }, async (request, response) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    const [, status = 200, reason] = request.url.match(/(\d{3})-(\w+)$/) ?? [];
    response.writeHead(Number(status)).end(reason && JSON.stringify({ reason }));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    requests,
    signingKey: key,
    connectionOptions: { address: LOOPBACK_HOST, port: server.address().port, ca: cert },
    closeServer: () => server.close(),
  };
}

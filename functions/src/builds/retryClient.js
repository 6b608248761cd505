import { once } from 'node:events';
import { createGuardedLookup, hasPrivateHost } from './addressGuard.js';

const DEFAULT_TIMEOUT_MS = 10_000;

/** `request` is `https.request`, which follows no redirect, and `lookup` is `dns.lookup`. */
export function createRetryClient({ request, lookup, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  /** Resolves to the HTTP status. Rejects on a private host, a network error or a timeout. */
  async function sendRetryRequest({ url, authorization }) {
    const parsedUrl = new URL(url);
    if (parsedUrl.protocol !== 'https:' || hasPrivateHost(parsedUrl)) {
      throw new Error(`url must be a public HTTPS address, received ${parsedUrl.origin}`);
    }

    const clientRequest = request(parsedUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'user-agent': 'Milepost',
        ...(authorization && { authorization }),
      },
      // A pooled socket would skip the lookup.
      agent: false,
      lookup: createGuardedLookup(lookup),
      signal: AbortSignal.timeout(timeoutMs),
    });
    clientRequest.end('{}');
    const [response] = await once(clientRequest, 'response');
    response.destroy();
    return response.statusCode;
  }

  return { sendRetryRequest };
}

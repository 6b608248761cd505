import { request } from 'node:http';
import { createRetryClient } from '../../functions/src/builds/retryClient.js';
import { createSecretCipher } from '../../functions/src/builds/secretCipher.js';
import { LOOPBACK_HOST } from '../emulatorConfig.js';
import { FAKE_CI_HOSTNAME, FAKE_CI_PORT } from '../fakeCiServer.js';

const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'milepost-dev');

/** The real retry client, on a transport that reaches only the fake CI's port on loopback. */
export function createFakeCiRetryClient({ port, timeoutMs }) {
  function requestFakeCi(url, options) {
    if (url.hostname !== FAKE_CI_HOSTNAME) {
      throw new Error(`hostname must be ${FAKE_CI_HOSTNAME}, received ${url.hostname}`);
    }
    return request({ ...options, host: LOOPBACK_HOST, port, path: url.pathname + url.search });
  }
  return createRetryClient({ request: requestFakeCi, timeoutMs });
}

export function createDevBuildDependencies() {
  return {
    secretCipher: createSecretCipher(() => DEV_ENCRYPTION_KEY),
    retryClient: createFakeCiRetryClient({ port: FAKE_CI_PORT }),
  };
}

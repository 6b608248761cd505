import { lookup } from 'node:dns';
import { request } from 'node:https';
import { createRetryClient } from './retryClient.js';
import { createSecretCipher } from './secretCipher.js';
import { readEncryptionKey } from './settings.js';

export function createBuildDependencies() {
  return {
    secretCipher: createSecretCipher(() => readEncryptionKey(process.env)),
    retryClient: createRetryClient({ request, lookup }),
  };
}

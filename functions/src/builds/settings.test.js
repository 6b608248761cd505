import { readEncryptionKey } from './settings.js';

test.each([
  [{}, 'Missing settings: PIPELINE_ENCRYPTION_KEY'],
  [{ PIPELINE_ENCRYPTION_KEY: 'c2hvcnQ=' }, 'PIPELINE_ENCRYPTION_KEY must be 32 bytes'],
])('names the key’s setting when the environment is %j', (environment, expectedMessage) => {
  expect(() => readEncryptionKey(environment)).toThrow(expectedMessage);
});

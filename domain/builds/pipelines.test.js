import { execFileSync } from 'node:child_process';
import { formatWebhookExample, pipelineSettingsSchema, resolveRetryUrl } from './pipelines.js';

function isValidSetting(fields) {
  return pipelineSettingsSchema.isValidSync({ name: 'web', ...fields });
}

test.each(['', 'https://ci.example.test:8443/runs/{runId}/retry?attempt={attempt}'])(
  'accepts the retry URL %j',
  (retryUrl) => {
    expect(isValidSetting({ retryUrl })).toBe(true);
  },
);

test.each([
  'http://ci.example.test/retry',
  'https://{runId}.example.test/retry',
  'https://ci.example.test{runId}',
  'https://user:secret@ci.example.test/retry',
  'https://ci.example.test/runs/{run_id}',
])('rejects the retry URL %s', (retryUrl) => {
  expect(isValidSetting({ retryUrl })).toBe(false);
});

test('rejects an Authorization value of two lines', () => {
  expect(isValidSetting({ retryAuthorization: 'Bearer a\r\nHost: b' })).toBe(false);
});

test('a run id is encoded into the retry URL', () => {
  expect(resolveRetryUrl('https://ci.example.test/{runId}/retry', { externalId: 'a/b?c' })).toBe(
    'https://ci.example.test/a%2Fb%3Fc/retry',
  );
});

test('{runId} is the run’s number when it has no external id', () => {
  expect(
    resolveRetryUrl('https://ci.example.test/{runId}/{attempt}', {
      externalId: '',
      number: 42,
      attempt: 2,
    }),
  ).toBe('https://ci.example.test/42/2');
});

test('the example quotes shell syntax in the branch name', () => {
  const branch = `it's "$(echo a)" \`echo b\` \\ $HOME`;
  const example = formatWebhookExample({
    webhookUrl: 'https://app.example.test/?a=1&b=2',
    token: 'token',
    branch,
  });

  // A shell function replaces curl and prints its last argument, the body.
  const body = execFileSync('sh', ['-c', `curl() { printf %s "$7"; }\n${example}`], {
    encoding: 'utf8',
  });

  expect(JSON.parse(body).branch).toBe(branch);
});

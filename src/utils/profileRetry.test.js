import { retryWhileProfileMissing } from './profileRetry.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runWithRetries(sendRequest) {
  const [result] = await Promise.allSettled([
    retryWhileProfileMissing(sendRequest),
    jest.runAllTimersAsync(),
  ]);
  return result;
}

test('repeats a request until the profile exists', async () => {
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce({ code: 'not-found' })
    .mockResolvedValue({ projectId: 'checkout' });

  expect((await runWithRetries(sendRequest)).value).toEqual({ projectId: 'checkout' });
});

test('does not repeat a request that fails for another reason', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce({ code: 'invite-not-found' });

  expect((await runWithRetries(sendRequest)).reason.code).toBe('invite-not-found');
});

test('fails as unavailable if the profile never exists', async () => {
  const sendRequest = jest.fn().mockRejectedValue({ code: 'not-found' });

  expect((await runWithRetries(sendRequest)).reason.code).toBe('unavailable');
});

/**
 * Routes each push to its platform's sender, which `senderLoaders[platform]()` loads on first use.
 *
 * `deliverPush(pushToken, { notification, badgeCount })` resolves to `delivered`, `skipped`,
 * `unregistered` (the token is no longer valid), `unavailable` (a retry may succeed) or `failed`.
 * A null `notification` updates only the badge.
 */
export function createServerPushGateway(senderLoaders) {
  const senderPromises = {};

  async function deliverPush(pushToken, push) {
    const { platform, userId } = pushToken;
    try {
      senderPromises[platform] ??= senderLoaders[platform]();
      const sender = await senderPromises[platform];
      return await sender.deliverPush(pushToken, push);
    } catch (error) {
      // A retry cannot fix a missing setting or a rejected key, so the trigger must not fail.
      console.error(`Push to an ${platform} device of user ${userId} failed: ${error.message}`);
      return 'failed';
    }
  }

  return { deliverPush };
}

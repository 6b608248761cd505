import { expect, test } from '@playwright/test';
import { closePage, signInThroughForm, waitForIdleScreen } from '../../dev/browser.js';
import { DEMO_PASSWORD } from '../../dev/demo/users.js';
import { getGeneralChannelId } from '../../domain/conversations.js';
import { buildMessageFields } from '../../domain/messages.js';
import { createTestProject } from '../support/clients.js';
import { createServerMember, driver } from '../support/serverTeam.js';

// The first page holds the last 40, from "Message 20".
const MESSAGE_COUNT = 60;
let channel;

// The tests share one channel, because each of its messages runs a trigger.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const userId = await driver.createUser({ displayName: 'Ana Manager', password: DEMO_PASSWORD });
  const project = await createTestProject({ manager: driver.createClient(userId) });
  const { userId: authorId } = await createServerMember(project, 'engineer');
  const conversationId = getGeneralChannelId(project.projectId);
  channel = { userId, conversationId, startTime: Date.now() };

  const batch = driver.database.batch();
  for (let index = 0; index < MESSAGE_COUNT; index += 1) {
    batch.create(driver.database.doc(`conversations/${conversationId}/messages/m${index}`), {
      ...buildMessageFields({ conversationId, authorId, body: `Message ${index}` }),
      createdAt: new Date(channel.startTime + index),
    });
  }
  await batch.commit();
});

test.afterEach(({ page }) => closePage(page));

async function openChannel(page, { lastReadIndex }) {
  const { userId, conversationId, startTime } = channel;
  await driver.database
    .doc(`users/${userId}/readMarks/${conversationId}`)
    .set({ lastReadAt: new Date(startTime + lastReadIndex) });
  await signInThroughForm(page, { email: `${userId}@example.com` });
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await page.getByRole('button', { name: /^general/ }).click();
  await page
    .getByRole('button', { name: /^Message \d/ })
    .first()
    .waitFor();
  await waitForIdleScreen(page);
}

function getMessage(page, index) {
  return page.getByRole('button', { name: `Message ${index}`, exact: true });
}

test('a read conversation opens at its latest message', async ({ page }) => {
  await openChannel(page, { lastReadIndex: 59 });

  await expect(getMessage(page, 59)).toBeInViewport({ ratio: 1 });
});

test('a conversation opens at a first unread message beyond its first page', async ({ page }) => {
  await openChannel(page, { lastReadIndex: 14 });

  await expect(page.getByRole('heading', { name: 'New', exact: true })).toBeInViewport();
  await expect(getMessage(page, 15)).toBeInViewport();
});

test('a newer page loads below the messages on screen without moving them', async ({ page }) => {
  // The page after the read mark ends at "Message 42".
  await openChannel(page, { lastReadIndex: 2 });

  await page.getByTestId('message-list').evaluate((list) => list.scrollToEnd({ animated: false }));

  await expect(getMessage(page, 43)).toBeAttached();
  await waitForIdleScreen(page);
  await expect(getMessage(page, 40)).toBeInViewport();
});

test('Jump to latest scrolls to a last message that was not yet listed', async ({ page }) => {
  await openChannel(page, { lastReadIndex: 2 });

  await page.getByRole('button', { name: 'Jump to latest' }).click();

  await expect(getMessage(page, 59)).toBeInViewport();
});

test('an older page loads above the messages on screen without moving them', async ({ page }) => {
  await openChannel(page, { lastReadIndex: 59 });

  await page
    .getByTestId('message-list')
    .evaluate((list) => list.scrollTo({ y: 0, animated: false }));

  await expect(getMessage(page, 19)).toBeAttached();
  await waitForIdleScreen(page);
  await expect(getMessage(page, 20)).toBeInViewport();
  await expect(getMessage(page, 17)).not.toBeInViewport();
});

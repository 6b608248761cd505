import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { closePage, createBrowserContext, pressButtons } from '../../dev/browser.js';

function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

async function signUp(browser, displayName) {
  const context = await createBrowserContext(browser, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const page = await context.newPage();
  await page.goto('/create-account');
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await getField(page, 'Password').fill('correct-horse-7');
  await pressButtons('Create account')(page);
  return page;
}

async function copyWithButton(page, buttonName) {
  await page.bringToFront();
  await pressButtons(buttonName)(page);
  return page.evaluate(() => navigator.clipboard.readText());
}

async function createProjectWithInvite(page) {
  await pressButtons('Create a project')(page);
  await getField(page, 'Name').fill('Checkout');
  await getField(page, 'Budget').fill('10,000');
  await pressButtons('Save', 'Project menu', 'Members', 'Invite people', 'Create invite')(page);
  const code = await copyWithButton(page, 'Copy code');
  await pressButtons('Back', 'Back')(page);
  return code;
}

async function createPipeline(page) {
  await pressButtons(/^Builds failing/, 'Add a pipeline')(page);
  await getField(page, 'Name').fill('web');
  await pressButtons('Create pipeline')(page);
  return {
    url: await copyWithButton(page, 'Copy webhook address'),
    token: await copyWithButton(page, 'Copy source token'),
  };
}

test('a new team sees a failed build on an invited member’s overview', async ({
  browser,
  request,
}) => {
  const manager = await signUp(browser, 'Ana Ruiz');
  const inviteCode = await createProjectWithInvite(manager);
  const engineer = await signUp(browser, 'Jonas Lind');
  await pressButtons('Enter invite code')(engineer);
  await getField(engineer, 'Invite code').fill(inviteCode.toLowerCase());
  await pressButtons('Join project')(engineer);
  await engineer.getByText('On track').waitFor();
  const { url, token } = await createPipeline(manager);

  await request.post(url, {
    headers: { authorization: `Bearer ${token}` },
    data: { number: 1, status: 'failed', log: 'FAIL cart/total.test.js' },
  });

  await expect(engineer.getByText('Off track')).toBeVisible();
  await expect(engineer.getByRole('button', { name: 'web is failing' })).toBeVisible();
  await Promise.all([manager, engineer].map(closePage));
});

import { pressButtons, waitForIdleScreen } from '../../browser.js';

const MAX_SCROLL_STEPS = 10;

/** Fails the call that would save the edit, so that nothing is saved. */
async function saveRejectedEdit(page) {
  await page.route('**/api-applyMutation', (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  await page.getByRole('textbox').first().fill('The audit slot is still not confirmed');
  await pressButtons('Save')(page);
  await page.getByRole('button', { name: 'Review' }).waitFor();
}

async function reviewRejectedEdit(page) {
  await saveRejectedEdit(page);
  await pressButtons('Review')(page);
}

async function leaveEditedForm(page) {
  await page.getByRole('textbox').first().fill('Vendor contract ends in March');
  await pressButtons('Back')(page);
}

async function openRiskEntry(page) {
  const row = page.getByRole('button', { name: /\brisk\b/ }).first();
  await page.getByRole('heading', { name: 'New', exact: true }).hover();
  // The list mounts a row only near the viewport.
  for (let step = 0; step < MAX_SCROLL_STEPS && !(await row.isVisible()); step += 1) {
    await page.mouse.wheel(0, page.viewportSize().height);
    await waitForIdleScreen(page);
  }
  await row.click();
}

export const COMMON_SCENES = [
  // An offline edit stays in the queue, which the next scene clears.
  { name: 'toast-undo', path: 'backlog', isOffline: true, prepare: pressButtons(/^Start/) },
  {
    name: 'toast-above-buttons',
    path: 'builds/runs/demo-web-checkout_482_1',
    isOffline: true,
    prepare: pressButtons('Retry'),
  },
  { name: 'discard-changes', path: 'risks/edit', prepare: leaveEditedForm },
  { name: 'rejected-change', path: 'risks/edit/demo-risk', prepare: saveRejectedEdit },
  { name: 'rejected-change-review', path: 'risks/edit/demo-risk', prepare: reviewRejectedEdit },
  { name: 'list-in-detail-pane', path: 'inbox?project=demo-checkout', prepare: openRiskEntry },
];

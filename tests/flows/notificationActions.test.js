import { screen } from '@testing-library/react-native';
import { postRunRecord } from '../../dev/buildActions.js';
import { pressButton } from '../support/app.js';
import { createProjectWithPipeline } from '../support/builds.js';
import { createTestChangeRequest } from '../support/changeRequests.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { registerPushDevice, waitForPushDeliveries } from '../support/push.js';
import { renderAppWithPush } from '../support/pushApp.js';

/** Waits for the server's push about a `targetType`, and starts the app with a tap on it. */
async function tapNotification(user, targetType) {
  const hasTargetType = ({ target }) => target?.targetType === targetType;
  const deliveries = await waitForPushDeliveries(user.userId, (candidates) =>
    candidates.some(hasTargetType),
  );
  const { userId, target } = deliveries.find(hasTargetType);
  renderAppWithPush(user, { path: null, initialTap: { userId, target } });
}

test('approving a change takes three taps from its notification', async () => {
  const project = await createTestProject();
  await registerPushDevice(project.manager);
  await createTestChangeRequest(await createTestMember(project, 'engineer'), project.projectId);

  await tapNotification(project.manager, 'changeRequest');
  await pressButton('Approve');
  await pressButton('Approve change');

  expect(await screen.findByText('Approved by Ana Manager')).toBeOnTheScreen();
});

test('retrying a build takes two taps from its notification', async () => {
  const project = await createProjectWithPipeline();
  const engineer = await createTestMember(project, 'engineer');
  await registerPushDevice(engineer);
  await postRunRecord(project.pipeline, { number: 42, status: 'failed' });

  await tapNotification(engineer, 'buildRun');
  await pressButton('Retry');

  expect(await screen.findByRole('link', { name: /^Retry of attempt 1/ })).toBeOnTheScreen();
});

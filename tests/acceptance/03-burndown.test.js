import { screen } from '@testing-library/react-native';
import { buildActiveSprintQuery } from '../../src/services/queries/sprints.js';
import { pressButton, renderApp } from '../support/app.js';
import { createTestProject } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';
import { createActiveSprint } from '../support/sprints.js';

test('finishing 8 of 20 committed points leaves 12 on today’s burndown', async () => {
  const { projectId, manager } = await createTestProject();
  await createActiveSprint({ projectId, manager });
  renderApp(manager);

  await pressButton(/^Sprint 1/);
  await pressButton('Finish CHK-1');
  await waitForDocuments(
    manager,
    buildActiveSprintQuery(projectId),
    ([sprint]) => sprint.donePoints === 8,
  );

  const chart = await screen.findByRole('adjustable', {
    name: /^Burndown: 12 of 20 points remaining/,
  });
  expect(chart).toHaveAccessibilityValue({ now: 2, text: /: 12 remaining/ });
});

import { screen } from '@testing-library/react-native';
import { createRecord, deleteRecord } from '../../dev/projectActions.js';
import { buildSummaryQuery } from '../../src/services/queries/projects.js';
import { buildRisksQuery } from '../../src/services/queries/risks.js';
import { createAppStore } from '../../src/store/index.js';
import { createQueryResultSelector } from '../../src/store/queryResult.js';
import { startRuntime } from '../../src/store/runtime.js';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/app.js';
import { createTestProject } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';
import { createUnreachableServices } from '../support/unreachableServices.js';

async function addHighRiskOffline(services) {
  await pressButton(/^Open risks/);
  await screen.findByText('No open risks');
  services.device.setIsOnline(false);
  await pressButton('Add risk');
  await fillField('Risk', 'Outage');
  await pressControl('radio', 'High');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Outage' });
}

test('a cold start offline shows both cached projects under the banner', async () => {
  const { manager } = await createTestProject({ name: 'Alpha' });
  await createTestProject({ manager, name: 'Beta' });
  const services = renderApp(manager);
  await pressButton(/switch project/);
  await screen.findByRole('radio', { name: 'Alpha' });
  await screen.findByRole('radio', { name: 'Beta' });

  await restartApp(services, createUnreachableServices(services));
  await screen.findByText('Offline');
  await pressButton(/switch project/);

  expect(await screen.findByRole('radio', { name: 'Alpha' })).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Beta' })).toBeOnTheScreen();
});

test('the cached overview is in the store before the first screen renders', async () => {
  const { projectId, manager } = await createTestProject();
  const services = renderApp(manager);
  await screen.findByText('No items yet');
  await screen.unmountAsync();
  const store = createAppStore();
  const selectSummary = createQueryResultSelector(buildSummaryQuery(projectId));

  const summaryResult = await new Promise((resolve) => {
    const stopRuntime = startRuntime({
      services: { ...services, ...createUnreachableServices(services) },
      store,
      onSessionChange() {
        resolve(selectSummary(store.getState()));
        stopRuntime();
      },
    });
  });

  expect(summaryResult).toMatchObject({ status: 'ready', data: { totalPoints: 0 } });
});

test('a screen with nothing cached says so offline', async () => {
  const services = renderApp((await createTestProject()).manager);
  await screen.findByText('No items yet');

  await restartApp(services, { ...createUnreachableServices(services), path: 'risks' });

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test('an offline edit changes the overview’s health at once', async () => {
  await addHighRiskOffline(renderApp((await createTestProject()).manager));

  await pressButton('Back');

  expect(await screen.findByText('Off track')).toBeOnTheScreen();
});

test('an offline edit is sent after a restart', async () => {
  const { projectId, manager } = await createTestProject();
  const services = renderApp(manager);
  await addHighRiskOffline(services);

  await restartApp(services);

  expect(await waitForDocuments(manager, buildRisksQuery(projectId, true))).toMatchObject([
    { title: 'Outage' },
  ]);
});

test('a rejected edit gives the reason and keeps its text', async () => {
  const { projectId, manager } = await createTestProject();
  const riskId = await createRecord(manager, projectId, 'risks', { title: 'Outage' });
  renderApp(manager, { path: `risks/edit/${riskId}` });
  await fillField('Risk', 'Outage in the EU region');
  await deleteRecord(manager, projectId, 'risks', riskId);

  await pressButton('Save');
  await pressButton('Review');

  expect(await screen.findByText('This has been deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Outage in the EU region')).toBeOnTheScreen();
});

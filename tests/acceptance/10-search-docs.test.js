import { screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { fillField, renderApp } from '../support/app.js';
import { createTestProject } from '../support/clients.js';

const DOCS = [
  { type: 'runbook', title: 'Payment outage', body: 'First drain the queue, then restart.' },
  { type: 'runbook', title: 'Key rotation', body: 'Revoke the old key after a day.' },
  { type: 'spec', title: 'Shutdown', body: 'Draining takes a minute. Drained nodes stop.' },
];

test('a word in one runbook’s body lists that runbook first', async () => {
  const { projectId, manager } = await createTestProject();
  for (const doc of DOCS) await createRecord(manager, projectId, 'docs', doc);
  renderApp(manager, { path: 'docs' });

  await fillField('Search docs', 'drain');

  const [firstResult] = await screen.findAllByRole('button', { name: /Doc · / });
  expect(firstResult).toHaveTextContent(/Payment outage/);
});

import { fetchExportRecords } from '../../src/services/exports.js';
import { createPlanningProject } from '../support/planningProject.js';

function exportCollection({ manager, projectId }, collectionName) {
  return fetchExportRecords(manager.callFunction, { projectId, collectionName });
}

test('a backlog longer than one page is exported whole, in number order', async () => {
  const project = await createPlanningProject();
  const numbers = Array.from({ length: 501 }, (_, index) => index + 1);
  const batch = project.projectRef.firestore.batch();
  for (const number of numbers) {
    batch.create(project.projectRef.collection('backlogItems').doc(), { number });
  }
  await batch.commit();

  const items = await exportCollection(project, 'backlogItems');

  expect(items.map(({ number }) => number)).toEqual(numbers);
});

test('spend is exported in date order', async () => {
  const project = await createPlanningProject();
  const fields = { amountMinor: 100, category: 'Tools' };
  await project.createRecord('spend', { ...fields, id: 'a', date: '2027-02-20' });
  await project.createRecord('spend', { ...fields, id: 'b', date: '2027-02-10' });

  expect(await exportCollection(project, 'spend')).toMatchObject([
    { ...fields, date: '2027-02-10' },
    { ...fields, date: '2027-02-20' },
  ]);
});

test('a collection that only the server reads cannot be exported', async () => {
  await expect(
    exportCollection(await createPlanningProject(), 'pipelineSecrets'),
  ).rejects.toMatchObject({ code: 'invalid-argument' });
});

import { handleChecklistUpdate } from '../../functions/src/qa/handleChecklistUpdate.js';
import { createPlanningProject } from '../support/planningProject.js';

let project;

// The checklist `release` has the checked item `pay` and the open item `refund`.
beforeEach(async () => {
  project = await createPlanningProject();
  const checklistId = await project.createRecord('checklists', { id: 'release', title: 'Release' });
  await project.createRecord('checklistItems', {
    id: 'pay',
    checklistId,
    text: 'Pay',
    checked: true,
  });
  await project.createRecord('checklistItems', { id: 'refund', checklistId, text: 'Refund' });
});

/** Runs `writeChange`, and returns a function that delivers its update of the checklist. */
async function captureUpdate(writeChange) {
  const { projectId, projectRef } = project;
  const checklistRef = projectRef.collection('checklists').doc('release');
  const before = await checklistRef.get();
  await writeChange();
  const event = { params: { projectId }, data: { before, after: await checklistRef.get() } };
  return () => handleChecklistUpdate({ database: projectRef.firestore }, event);
}

function checkLastItem() {
  return project.updateRecord('checklistItems', { id: 'refund', checked: true });
}

async function fetchCompletionEvents() {
  const events = await project.fetchRecords('events');
  return events.filter(({ kind }) => kind === 'checklist.completed');
}

test('the completion event names the user who checked the last item', async () => {
  const deliverUpdate = await captureUpdate(checkLastItem);

  await deliverUpdate();

  expect(await fetchCompletionEvents()).toMatchObject([
    { summary: `<@${project.manager.userId}> completed a checklist`, detail: 'Release' },
  ]);
});

test('a repeated delivery writes one event', async () => {
  const deliverUpdate = await captureUpdate(checkLastItem);

  await Promise.all([deliverUpdate(), deliverUpdate()]);

  expect(await fetchCompletionEvents()).toHaveLength(1);
});

test('deleting the last open item writes no event', async () => {
  const deliverUpdate = await captureUpdate(() => project.deleteRecord('checklistItems', 'refund'));

  await deliverUpdate();

  expect(await fetchCompletionEvents()).toEqual([]);
});

test('a delivery after the project’s deletion writes no event', async () => {
  const deliverUpdate = await captureUpdate(checkLastItem);
  await project.callFunction('deleteProject');

  await deliverUpdate();

  expect(await fetchCompletionEvents()).toEqual([]);
});

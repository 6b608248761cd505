import { createRecord } from '../../dev/projectActions.js';
import { createTestProject, getTestDate } from '../support/clients.js';
import { createServerProject, fetchStoredFields, fetchStoredRoles } from '../support/serverTeam.js';

function updateProject({ manager, projectId }, fields) {
  return manager.callFunction('updateProject', { projectId, fields });
}

function fetchProject({ projectId }) {
  return fetchStoredFields(`projects/${projectId}`);
}

describe('createProject', () => {
  test('the creator is the manager', async () => {
    const { projectId, manager } = await createServerProject();

    expect(await fetchStoredRoles(projectId)).toEqual({ [manager.userId]: 'manager' });
  });

  test('a repeated request changes nothing', async () => {
    const project = await createServerProject();

    await createTestProject({ ...project, name: 'Second attempt' });

    expect((await fetchProject(project)).name).toBe('Checkout');
  });

  test('the id of another user’s project is rejected', async () => {
    const { projectId } = await createServerProject();

    await expect(createServerProject({ projectId })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('an empty item key is derived from the name', async () => {
    const project = await createServerProject({ name: 'Éclair shop', keyPrefix: '' });

    expect((await fetchProject(project)).keyPrefix).toBe('ECL');
  });

  test.each([
    ['name', ''],
    ['name', 'x'.repeat(81)],
    ['endDate', '2000-01-01'],
    ['budgetTotalMinor', -1],
    ['currency', 'dollars'],
    ['timezone', 'Mars/Olympus'],
  ])('an invalid %s gets a field error', async (fieldName, value) => {
    await expect(createServerProject({ [fieldName]: value })).rejects.toHaveProperty(
      `details.fieldErrors.${fieldName}`,
    );
  });
});

describe('updateProject', () => {
  test('concurrent edits of different fields both win', async () => {
    const project = await createServerProject();

    await Promise.all([
      updateProject(project, { name: 'Checkout v3' }),
      updateProject(project, { budgetTotalMinor: 2_000_000 }),
    ]);

    expect(await fetchProject(project)).toMatchObject({
      name: 'Checkout v3',
      budgetTotalMinor: 2_000_000,
    });
  });

  test('a start date is checked against the stored end date', async () => {
    const project = await createServerProject();

    await expect(updateProject(project, { startDate: getTestDate(51) })).rejects.toMatchObject({
      details: { fieldErrors: { endDate: 'The end can’t be before the start.' } },
    });
  });

  test('a field outside the form is rejected', async () => {
    await expect(
      updateProject(await createServerProject(), { createdBy: 'other' }),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('the currency can change before any spend', async () => {
    const project = await createServerProject();

    await updateProject(project, { currency: 'EUR' });

    expect((await fetchProject(project)).currency).toBe('EUR');
  });

  test('the currency locks at the first spend', async () => {
    const project = await createServerProject();
    const spend = { date: getTestDate(), amountMinor: 500, category: 'Hosting' };
    await createRecord(project.manager, project.projectId, 'spend', spend);

    await expect(updateProject(project, { currency: 'EUR' })).rejects.toMatchObject({
      details: { fieldErrors: { currency: 'The currency can’t change once there is spend.' } },
    });
  });
});

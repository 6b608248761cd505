import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { buildMilestonesQuery } from '../../src/services/queries/milestones.js';
import { buildSpendQuery } from '../../src/services/queries/spend.js';
import { fillField, pressButton, pressControl, renderApp } from '../support/app.js';
import { createTestMember, createTestProject, getTestDate } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';

async function createProjectWithMilestone(dueDate, projectFields) {
  const project = await createTestProject(projectFields);
  await createRecord(project.manager, project.projectId, 'milestones', {
    id: 'beta',
    title: 'Beta',
    dueDate,
  });
  return project;
}

describe('budget', () => {
  test('a decimal comma is saved in minor units', async () => {
    const { projectId, manager } = await createTestProject({ currency: 'EUR' });
    renderApp(manager, { path: 'budget/edit', locale: 'de-DE' });

    await fillField('Amount', '1.234,56');
    await pressButton(/^Category/);
    await pressControl('radio', 'New category…');
    await fillField('Category', 'Büro');
    await pressButton('Save');

    expect(await waitForDocuments(manager, buildSpendQuery(projectId))).toMatchObject([
      { amountMinor: 123_456, category: 'Büro' },
    ]);
  });

  test('a malformed amount gets a field error and stays in the field', async () => {
    const { manager } = await createTestProject({ currency: 'EUR' });
    renderApp(manager, { path: 'budget/edit', locale: 'de-DE' });

    await fillField('Amount', '1,2,3');
    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: 'Enter a valid amount.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,2,3');
  });

  test('the Refund switch makes an entry lower the total', async () => {
    const { projectId, manager } = await createTestProject();
    await createRecord(manager, projectId, 'spend', {
      date: getTestDate(),
      amountMinor: 100_000,
      category: 'Hosting',
    });
    await createRecord(manager, projectId, 'spend', {
      id: 'credit',
      date: getTestDate(),
      amountMinor: 25_000,
      category: 'Hosting',
    });
    renderApp(manager, { path: 'budget/edit/credit' });

    const refundSwitch = await screen.findByRole('switch', { name: 'Refund' });
    await act(async () => fireEvent(refundSwitch, 'valueChange', true));
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Budget: \$750 of/ })).toBeOnTheScreen();
  });

  test.each([
    [600_000, 'Forecast over budget'],
    [1_000_001, 'Over budget'],
  ])('%i spent of 1,000,000 by day 50 of 100 reads "%s"', async (amountMinor, expectedText) => {
    const { projectId, manager } = await createTestProject();
    await createRecord(manager, projectId, 'spend', {
      date: getTestDate(),
      amountMinor,
      category: 'Hosting',
    });

    renderApp(manager, { path: 'budget' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a stakeholder has no control to add or edit spend', async () => {
    const project = await createTestProject();
    await createRecord(project.manager, project.projectId, 'spend', {
      date: getTestDate(),
      amountMinor: 500,
      category: 'Hosting',
    });
    renderApp(await createTestMember(project, 'stakeholder'), { path: 'budget' });

    await screen.findByText('Hosting');

    expect(screen.queryByRole('button', { name: /Add spend|Hosting/ })).not.toBeOnTheScreen();
  });
});

describe('timeline', () => {
  test.each(['America/Sao_Paulo', 'Pacific/Auckland'])(
    'a leap day is unchanged by an edit in %s',
    async (timezone) => {
      const { projectId, manager } = await createProjectWithMilestone('2028-02-29');
      renderApp(manager, { path: 'timeline/edit/beta', timezone });

      await pressButton('Due date: Feb 29, 2028');
      await pressButton(/Tuesday, February 29, 2028$/);
      await fillField('Title', 'Public beta');
      await pressButton('Save');

      const isSaved = ([milestone]) => milestone.title === 'Public beta';
      expect(
        await waitForDocuments(manager, buildMilestonesQuery(projectId), isSaved),
      ).toMatchObject([{ dueDate: '2028-02-29' }]);
    },
  );

  test('a milestone becomes overdue at the project’s midnight with no restart', async () => {
    const { manager } = await createProjectWithMilestone('2027-04-06', {
      timezone: 'Europe/Berlin',
    });
    let currentTime = new Date('2027-04-06T23:59:59+02:00');
    renderApp(manager, { path: 'timeline', clock: { getCurrentTime: () => currentTime } });
    await screen.findByText('Due today');

    currentTime = new Date('2027-04-07T00:00:00+02:00');

    expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
  });

  test('checking an overdue milestone puts the project back on track', async () => {
    const { manager } = await createProjectWithMilestone(getTestDate(-2));
    renderApp(manager);

    await pressButton('1 milestone is overdue');
    await pressControl('checkbox', 'Beta done');
    await pressButton('Back');

    expect(await screen.findByText('On track')).toBeOnTheScreen();
  });
});

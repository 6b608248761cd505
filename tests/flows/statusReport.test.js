import { screen, waitFor } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { getAnnouncementsId } from '../../domain/conversations.js';
import { getMessagesPath } from '../../src/services/queries/messages.js';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../support/app.js';
import { createTestMember, createTestProject, getTestDate } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';

async function createClosedSprint({ manager, projectId }, { name, startDay }) {
  const dates = { startDate: getTestDate(startDay), endDate: getTestDate(startDay + 9) };
  const sprintId = await createRecord(manager, projectId, 'sprints', { name, ...dates });
  await manager.callFunction('startSprint', { projectId, sprintId });
  await createRecord(manager, projectId, 'backlogItems', {
    title: 'Work',
    points: 20,
    status: 'done',
    sprintId,
  });
  await manager.callFunction('closeSprint', { projectId, sprintId });
}

test('the forecast of a new project says that it needs more history', async () => {
  renderApp((await createTestProject()).manager);

  await pressButton(/^Forecast needs more history/);

  expect(await screen.findByText(/3 closed sprints/)).toBeOnTheScreen();
});

test('a forecast that misses the end date leaves the project on track', async () => {
  const project = await createTestProject();
  for (const startDay of [-30, -20, -10]) {
    await createClosedSprint(project, { name: 'Sprint', startDay });
  }
  await createRecord(project.manager, project.projectId, 'backlogItems', {
    title: 'A',
    points: 100,
  });
  await createRecord(project.manager, project.projectId, 'backlogItems', {
    title: 'B',
    points: 100,
  });
  renderApp(project.manager);

  await pressButton(/^Likely done/);

  expect(await screen.findByText('under 1%')).toBeOnTheScreen();
  expect(screen.getByText('On track', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the report names the work that was finished this week', async () => {
  const { manager, projectId } = await createTestProject();
  await createRecord(manager, projectId, 'backlogItems', { title: 'Saved cards', status: 'done' });
  renderApp(manager);

  await pressButton('Status report');

  expect(await screen.findByText('The team finished “Saved cards”.')).toBeOnTheScreen();
});

test('the report can cover the last sprint', async () => {
  const project = await createTestProject();
  await createClosedSprint(project, { name: 'Sprint 1', startDay: -9 });
  renderApp(project.manager, { path: 'report' });

  await pressControl('tab', 'Last sprint');

  expect(await screen.findByText(/– .* · Sprint 1$/)).toBeOnTheScreen();
});

test('a stakeholder reads the note, and can neither edit nor announce', async () => {
  const project = await createTestProject();
  await createRecord(project.manager, project.projectId, 'reportNotes', {
    periodId: 'week',
    text: 'On plan.',
  });
  renderApp(await createTestMember(project, 'stakeholder'), { path: 'report' });

  await screen.findByText('On plan.');

  expect(screen.queryByRole('button', { name: /Edit note|Announce/ })).not.toBeOnTheScreen();
});

test('the shared PDF holds the note that the manager just wrote', async () => {
  const { files } = renderApp((await createTestProject()).manager, { path: 'report' });

  await pressButton('Add a note');
  await fillField('Note', 'We need an auditor.');
  await pressButton('Save');
  await pressButton('Share PDF');

  await waitFor(() =>
    expect(files.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('We need an auditor.') }),
    ),
  );
});

test('a PDF that fails to print shows an error', async () => {
  const { files } = renderApp((await createTestProject()).manager, { path: 'report' });
  files.sharePdf.mockRejectedValue(new Error('printToFileAsync failed'));

  await pressButton('Share PDF');

  expect(await screen.findByText('The PDF couldn’t be created. Try again.')).toBeOnTheScreen();
});

test('Announce posts the report to the announcements', async () => {
  const { manager, projectId } = await createTestProject();
  renderApp(manager, { path: 'report' });

  await pressButton('Announce');
  await pressDialogButton('Announce');

  const [message] = await waitForDocuments(manager, {
    collectionPath: getMessagesPath(getAnnouncementsId(projectId)),
  });
  expect(message.body).toMatch(/^Status report, .*: On track/);
});

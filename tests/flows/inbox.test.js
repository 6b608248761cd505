import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMember, createRecord } from '../../dev/projectActions.js';
import { formatUserToken } from '../../domain/text.js';
import { buildInboxQuery } from '../../src/services/queries/inbox.js';
import { buildProfileQuery } from '../../src/services/queries/projects.js';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setWindowSize,
  WINDOW_SIZES,
} from '../support/app.js';
import { createTestChangeRequest } from '../support/changeRequests.js';
import { createTestProject } from '../support/clients.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import { runAsEmulatorOwner } from '../support/mockTokenClient.js';
import { waitForDocuments } from '../support/queries.js';

// The one event of a project from createTestChannel, as its manager sees it.
const JOIN_TEXT = 'Zoé joined the project';

// In tests, a section header and each row measure 60 points.
const FIRST_PAGE_END_POSITION = {
  contentOffset: { x: 0, y: 1616 },
  contentSize: { width: 390, height: 2460 },
  layoutMeasurement: { width: 390, height: 844 },
};

/** Returns the section titles and the rows that match `rowText`, in screen order. */
function listSectionsAndRows(rowText) {
  return screen
    .getAllByText(new RegExp(`^(New|Earlier|${rowText})$`))
    .map(({ props }) => props.children);
}

/** Resolves once the server's lastSeenAt has passed every entry in the user's Inbox. */
async function waitForInboxSeen(user) {
  const [latestEntry] = await waitForDocuments(user, buildInboxQuery(user));
  await waitForDocuments(
    user,
    buildProfileQuery(user.userId),
    ([profile]) => profile.lastSeenAt > latestEntry.createdAt,
  );
}

/** Writes the entries `Risk 1`, the oldest, to `Risk <entryCount>` without running a trigger for each. */
function seedInboxEntries({ userId }, { projectId, entryCount }) {
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    projectId,
    kind: 'risk.opened',
    targetType: 'risk',
    summary: `Risk ${index + 1}`,
    detail: '',
    createdAt: new Date(Date.UTC(2025, 0, 1, index)),
  }));
  return runAsEmulatorOwner(({ database }) =>
    Promise.all(
      entries.map((entry, index) => database.setDocument(`users/${userId}/inbox/${index}`, entry)),
    ),
  );
}

function addRisk(client, projectId, title) {
  return createRecord(client, projectId, 'risks', { title, severity: 'low' });
}

function assignItem({ manager, projectId }, assignee, title) {
  return createRecord(manager, projectId, 'backlogItems', { title, assigneeId: assignee.userId });
}

async function addSecondProject({ manager, engineer }) {
  const project = await createTestProject({ manager, name: 'Driver app', keyPrefix: 'DRV' });
  await addMember(manager, project.projectId, engineer, 'engineer');
  return project;
}

describe('Activity', () => {
  test('opening the tab clears its badge and keeps the event under New', async () => {
    const { manager } = await createTestChannel();
    renderApp(manager, { path: 'account' });

    await pressControl('tab', 'Inbox, 1 unread');

    await waitFor(() => expect(screen.queryAllByRole('tab', { name: /unread/ }).length).toBe(0));
    await screen.findByText(JOIN_TEXT);
    expect(listSectionsAndRows(JOIN_TEXT)).toEqual(['New', JOIN_TEXT]);
  });

  test('the next visit lists a seen event under Earlier', async () => {
    const { manager } = await createTestChannel();
    renderApp(manager, { path: 'inbox' });
    await screen.findByText(JOIN_TEXT);
    await waitForInboxSeen(manager);

    await openTab('Account');
    await openTab('Inbox');

    expect(listSectionsAndRows(JOIN_TEXT)).toEqual(['Earlier', JOIN_TEXT]);
  });

  test('an event stays under New through a rotation and a look at its target', async () => {
    const { manager } = await createTestChannel();
    renderApp(manager, { path: 'inbox', windowSize: WINDOW_SIZES.tabletPortrait });
    await waitForInboxSeen(manager);

    await pressButton(new RegExp(JOIN_TEXT));
    setWindowSize(WINDOW_SIZES.tabletLandscape);

    await screen.findByRole('button', { name: new RegExp(JOIN_TEXT), selected: true });
    expect(listSectionsAndRows(JOIN_TEXT)).toEqual(['New', JOIN_TEXT]);
  });

  test('the user’s own action is not new', async () => {
    const { engineer } = await createTestChannel();
    renderApp(engineer, { path: 'inbox' });

    await screen.findByText('You joined the project');

    expect(listSectionsAndRows('You joined the project')).toEqual([
      'Earlier',
      'You joined the project',
    ]);
  });

  test('a tap opens a target in a project that is not selected', async () => {
    const team = await createTestChannel();
    renderApp(team.engineer, { path: 'inbox' });
    await assignItem(await addSecondProject(team), team.engineer, 'Offline maps');

    await pressButton(/DRV-1 was assigned to you/);

    expect(await screen.findByDisplayValue('Offline maps')).toBeOnTheScreen();
  });

  test('the project filter hides other projects’ events', async () => {
    const team = await createTestChannel();
    const secondProject = await addSecondProject(team);
    await addRisk(team.manager, team.projectId, 'Checkout outage');
    await addRisk(team.manager, secondProject.projectId, 'Map license');
    renderApp(team.engineer, { path: 'inbox' });
    await screen.findByText('Checkout outage · Checkout');

    await pressButton('Filter');
    await pressControl('radio', 'Driver app');

    expect(await screen.findByText('Map license')).toBeOnTheScreen();
    expect(screen.queryByText(/Checkout outage/)).toBeNull();
  });

  test('"For me" hides events that do not concern the user', async () => {
    const team = await createTestChannel();
    await addRisk(team.manager, team.projectId, 'Checkout outage');
    await assignItem(team, team.engineer, 'Autocomplete');
    renderApp(team.engineer, { path: 'inbox' });
    await screen.findByText('Checkout outage');

    await pressButton('Filter');
    await pressControl('radio', /^For me/);

    expect(await screen.findByText('CHK-1 was assigned to you')).toBeOnTheScreen();
    expect(screen.queryByText('Checkout outage')).toBeNull();
  });

  test('a filtered visit marks nothing as seen', async () => {
    const team = await createTestChannel();
    await addRisk(team.manager, team.projectId, 'Checkout outage');
    await assignItem(team, team.engineer, 'Autocomplete');
    renderApp(team.engineer, { path: 'inbox?scope=mine' });
    await screen.findByText('CHK-1 was assigned to you');

    await addRisk(team.manager, team.projectId, 'Map license');

    expect(await screen.findByRole('tab', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
  });

  test('scrolling to the end of the first 40 entries loads older ones', async () => {
    const { projectId, manager } = await createTestProject();
    await seedInboxEntries(manager, { projectId, entryCount: 41 });
    renderApp(manager, { path: 'inbox' });

    fireEvent.scroll(await screen.findByText('Risk 41'), { nativeEvent: FIRST_PAGE_END_POSITION });

    expect(await screen.findByText('Risk 1')).toBeOnTheScreen();
  });

  test('removal from a project takes its events off the badge', async () => {
    const { projectId, manager, engineer } = await createTestChannel();
    await addRisk(manager, projectId, 'Checkout outage');
    const { pushGateway } = renderApp(engineer, { path: 'account' });
    await screen.findByRole('tab', { name: 'Inbox, 1 unread' });

    await manager.callFunction('removeMember', { projectId, memberId: engineer.userId });

    await waitFor(() => expect(pushGateway.state.badgeCount).toBe(0));
  });
});

describe('My work', () => {
  test('lists the open requests of others for a manager', async () => {
    const { projectId, manager, engineer } = await createTestChannel();
    await createTestChangeRequest(manager, projectId, { title: 'My own request' });
    await createTestChangeRequest(engineer, projectId, { title: 'Second provider' });
    renderApp(manager, { path: 'inbox?view=work' });

    expect(await screen.findByRole('button', { name: /Second provider/ })).toBeOnTheScreen();
    expect(screen.queryByText('My own request')).toBeNull();
  });

  test('counts the user’s open items across projects', async () => {
    const team = await createTestChannel();
    await assignItem(team, team.engineer, 'Autocomplete');
    await assignItem(team, team.manager, 'Release notes');
    await assignItem(await addSecondProject(team), team.engineer, 'Offline maps');
    renderApp(team.engineer, { path: 'inbox' });

    await pressControl('tab', 'My work · 2');

    expect(await screen.findByText('CHK-1 · Checkout')).toBeOnTheScreen();
    expect(screen.getByText('DRV-1 · Driver app')).toBeOnTheScreen();
  });

  test('a mention leaves the list once it is read', async () => {
    const { conversationId, manager, engineer } = await createTestChannel();
    await postMessage(manager, conversationId, `${formatUserToken(engineer.userId)} please review`);
    renderApp(engineer, { path: 'inbox?view=work', windowSize: WINDOW_SIZES.tabletLandscape });

    await pressButton(/1 mention/);

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });
});

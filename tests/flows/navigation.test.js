import { act, screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { fillField, pressButton, renderApp, setWindowSize, WINDOW_SIZES } from '../support/app.js';
import { createTestProject } from '../support/clients.js';
import { installFakeBackButton } from '../support/fakeBackButton.js';
import { createFakeDevice } from '../support/fakeDevice.js';

let projectId;
let manager;
beforeEach(async () => {
  ({ projectId, manager } = await createTestProject());
});

describe('two panes', () => {
  async function renderDocList(windowSize) {
    for (const title of ['Outage', 'Release']) {
      await createRecord(manager, projectId, 'docs', { title, type: 'runbook', body: 'Steps' });
    }
    renderApp(manager, { path: 'docs', windowSize });
  }

  test('a placeholder is shown beside a list with no selection', async () => {
    await renderDocList(WINDOW_SIZES.tabletLandscape);

    await screen.findByRole('button', { name: 'Outage' });

    expect(screen.getByRole('heading', { name: 'No doc selected' })).toBeOnTheScreen();
  });

  test('only the row of the open detail is marked as selected', async () => {
    await renderDocList(WINDOW_SIZES.tabletLandscape);
    await pressButton('Outage');

    await pressButton('Release');
    await screen.findByRole('heading', { name: 'Release' });

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Release/);
  });

  test('a form in the detail pane closes back to the placeholder', async () => {
    renderApp(manager, { path: 'members', windowSize: WINDOW_SIZES.tabletLandscape });
    await pressButton('Invite people');

    await pressButton('Close form');

    expect(await screen.findByRole('heading', { name: 'No member selected' })).toBeOnTheScreen();
  });

  test('rotation to landscape keeps the selection', async () => {
    await renderDocList(WINDOW_SIZES.tabletPortrait);
    await pressButton('Outage');
    await screen.findByRole('heading', { name: 'Outage' });

    setWindowSize(WINDOW_SIZES.tabletLandscape);

    expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(/Outage/);
  });

  test('rotation keeps the text typed in the detail pane', async () => {
    await renderDocList(WINDOW_SIZES.tabletLandscape);
    await pressButton('New doc');
    await fillField('Title', 'Saved cards');

    setWindowSize(WINDOW_SIZES.tabletPortrait);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Saved cards');
  });

  test('rotation keeps the search text of the list pane', async () => {
    await renderDocList(WINDOW_SIZES.tabletLandscape);
    await fillField('Search docs', 'outage');

    setWindowSize(WINDOW_SIZES.tabletPortrait);

    expect(await screen.findByLabelText('Search docs')).toHaveDisplayValue('outage');
  });
});

describe('a deep link to a detail screen', () => {
  let path;
  beforeEach(async () => {
    path = `bugs/${await createRecord(manager, projectId, 'bugs', { title: 'Wrong total' })}`;
  });

  test('opens beside its list on a tablet in landscape', async () => {
    renderApp(manager, { path, windowSize: WINDOW_SIZES.tabletLandscape });

    expect(
      await screen.findByRole('button', { name: /Wrong total/, selected: true }),
    ).toBeOnTheScreen();
  });

  test('opens beside its list in a running app', async () => {
    const { device } = renderApp(manager, {
      path: 'docs',
      windowSize: WINDOW_SIZES.tabletLandscape,
    });
    await screen.findByRole('heading', { name: 'No doc selected' });

    await act(async () => device.receiveUrl(path));

    expect(
      await screen.findByRole('button', { name: /Wrong total/, selected: true }),
    ).toBeOnTheScreen();
  });

  test('leads back to its list on a phone', async () => {
    renderApp(manager, { path });
    await screen.findByText('Wrong total');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'QA' })).toBeOnTheScreen();
  });
});

describe('Android back', () => {
  let pressBackButton;
  beforeEach(() => {
    pressBackButton = installFakeBackButton();
    renderApp(manager, { path: 'timeline/edit' });
  });

  async function openDateSheet() {
    await pressButton(/^Due date/);
    await screen.findByRole('heading', { name: 'Due date' });
  }

  test('closes an open sheet instead of its screen', async () => {
    await openDateSheet();

    await pressBackButton();

    expect(screen.queryByRole('heading', { name: 'Due date' })).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'New milestone' })).toBeOnTheScreen();
  });

  test('closes the screen once its sheet has closed', async () => {
    await openDateSheet();
    await pressBackButton();

    await pressBackButton();

    expect(screen.queryByRole('heading', { name: 'New milestone' })).not.toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await fillField('Title', 'Public beta');

    await pressBackButton();

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

test('an invite link in the format of Expo Go opens with its code', async () => {
  const device = {
    ...createFakeDevice(),
    // expo-linking's createURL adds the `/--/` separator only to a non-empty path.
    createAppUrl: (path) => `exp://localhost:8081${path && `/--/${path.replace(/^\//, '')}`}`,
    getInitialUrl: async () => 'exp://localhost:8081/--/join/K7M2QX9A',
  };

  renderApp(manager, { device });

  expect(await screen.findByDisplayValue(/K7M2.?QX9A/)).toBeOnTheScreen();
});

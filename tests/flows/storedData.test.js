// tests/fixtures/stored-data/<format version> holds what a release stored. Never edit a fixture:
// when a format changes, add a migration that keeps these tests passing, and a new directory.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorConfig.js';
import { createRecord } from '../../dev/projectActions.js';
import { getGeneralChannelId } from '../../domain/conversations.js';
import { buildRisksQuery } from '../../src/services/queries/risks.js';
import { renderApp } from '../support/app.js';
import { createTestClient, createTestUser, TEST_PASSWORD } from '../support/clients.js';
import { createFakeStorage } from '../support/fakeStorage.js';
import { waitForMessageBodies } from '../support/messages.js';
import { fetchRecord, waitForDocuments } from '../support/queries.js';
import { createUnreachableServices } from '../support/unreachableServices.js';

const FIXTURES_DIRECTORY = 'tests/fixtures/stored-data';
const DOCUMENTS_ROOT = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

/** Writes the fixture's documents for a new user. Returns that user, and the fixture's device rows. */
async function loadFixture(formatVersion) {
  const user = await createTestUser();
  const projectId = randomUUID();
  // The teammate's id sorts last, as it does in the fixture's direct conversation id.
  const ids = { PROJECT_ID: projectId, USER_ID: user.userId, TEAMMATE_ID: `zzzz-${randomUUID()}` };
  const replaceIds = (text) => text.replace(/PROJECT_ID|USER_ID|TEAMMATE_ID/g, (name) => ids[name]);

  function readLines(fileName) {
    const text = readFileSync(`${FIXTURES_DIRECTORY}/${formatVersion}/${fileName}`, 'utf8');
    return replaceIds(text)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  }

  const writes = readLines('firestore.jsonl').map(({ path, fields }) => ({
    update: { name: `${DOCUMENTS_ROOT}/${path}`, fields },
  }));
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/v1/${DOCUMENTS_ROOT}:commit`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ writes }),
    },
  );
  if (!response.ok) throw new Error(`Fixture commit returned status ${response.status}`);

  const initialRows = Object.fromEntries(
    readLines('device.jsonl').map(({ key, row }) => [key, JSON.stringify(row)]),
  );
  return { user, projectId, replaceIds, createStorage: () => createFakeStorage({ initialRows }) };
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('data of format version %s', (formatVersion) => {
  let fixture;

  beforeAll(async () => {
    fixture = await loadFixture(formatVersion);
  });

  test.each([
    ['overview', '1 medium risk is open'],
    ['sprint', 'Sprint 1'],
    ['backlog', 'Receipts'],
    ['budget', '$5.00'],
    ['timeline', 'Beta'],
    ['members', 'Zoé Test'],
    ['change-requests/proposed', 'Add a provider'],
    ['builds', /#1 failed/],
    ['designs', 'Pay sheet'],
    ['docs/doc', 'Restart it.'],
    ['checklists/checklist', 'Pay by card'],
    ['bugs/bug', 'Tax is off'],
    ['conversation/USER_ID~TEAMMATE_ID', 'About the tax'],
    ['inbox', /mentioned you/],
  ])('Firestore opens at %s', async (path, expectedText) => {
    renderApp(fixture.user, { path: fixture.replaceIds(path) });

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });

  test('item numbers continue from the stored counter', async () => {
    const { user, projectId } = fixture;

    const itemId = await createRecord(user, projectId, 'backlogItems', { title: 'Next' });

    expect((await fetchRecord(user, projectId, 'backlogItems', itemId)).number).toBe(4);
  });

  function renderOffline(path) {
    renderApp(fixture.user, {
      ...createUnreachableServices(fixture.user),
      storage: fixture.createStorage(),
      path,
    });
  }

  test('the device’s cache opens offline', async () => {
    renderOffline('risks');

    expect(await screen.findByText('Outage')).toBeOnTheScreen();
  });

  test('the device’s draft is restored', async () => {
    renderOffline(`conversation/${getGeneralChannelId(fixture.projectId)}`);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('the device’s queued edit is delivered', async () => {
    const { user, projectId, createStorage } = fixture;
    renderApp(user, { storage: createStorage() });

    const risks = await waitForDocuments(
      user,
      buildRisksQuery(projectId, true),
      ({ length }) => length === 2,
    );

    expect(risks.map(({ title }) => title)).toContain('Queued risk');
  });

  test('the device’s queued message is delivered', async () => {
    const { user, projectId, createStorage } = fixture;
    const otherDevice = createTestClient();
    await otherDevice.auth.signIn({ email: user.email, password: TEST_PASSWORD });

    renderApp(user, { storage: createStorage() });

    expect(await waitForMessageBodies(otherDevice, getGeneralChannelId(projectId), 2)).toContain(
      'Queued message',
    );
  });
});

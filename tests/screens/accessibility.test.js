// Opens every screen by its deep link, on the demo data, without changing that data.
import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD, DEMO_USERS } from '../../dev/demo/users.js';
import { instrumentDatabase } from '../../dev/instrumentedDatabase.js';
import { getGeneralChannelId } from '../../domain/conversations.js';
import { AUTH_ROUTES } from '../../src/navigation/routes/auth.js';
import { ROUTES } from '../../src/navigation/routes/index.js';
import { buildMessagesQuery } from '../../src/services/queries/messages.js';
import { listClippedTexts, listUnlabelledControls } from '../support/accessibility.js';
import { renderApp } from '../support/app.js';
import { createTestClient } from '../support/clients.js';
import { fetchRecords } from '../support/queries.js';

const PROJECT_ID = 'demo-checkout';
const COLLECTIONS_BY_PARAMETER = {
  bugId: 'bugs',
  changeRequestId: 'changeRequests',
  checklistId: 'checklists',
  checklistItemId: 'checklistItems',
  designItemId: 'designItems',
  docId: 'docs',
  imageId: 'images',
  itemId: 'backlogItems',
  milestoneId: 'milestones',
  noteId: 'reportNotes',
  pipelineId: 'pipelines',
  riskId: 'risks',
  runId: 'buildRuns',
  spendId: 'spend',
  sprintId: 'sprints',
  periodId: 'sprints',
};

const manager = createTestClient();
const conversationId = getGeneralChannelId(PROJECT_ID);
const parameters = { conversationId, code: 'K7M2QX9A', userId: DEMO_USERS.jonas.id };

// These records offer the manager the most controls.
function isActionable({ status, createdBy }) {
  return (
    ['failed', 'open', 'planned'].includes(status) || (!status && createdBy === DEMO_USERS.ana.id)
  );
}

beforeAll(async () => {
  await manager.auth.signIn({ email: DEMO_USERS.ana.email, password: DEMO_PASSWORD });
  for (const [name, collectionName] of Object.entries(COLLECTIONS_BY_PARAMETER)) {
    const records = await fetchRecords(manager, PROJECT_ID, collectionName);
    parameters[name] = (records.find(isActionable) ?? records[0]).id;
  }
  const [message] = await manager.database.fetchDocuments(buildMessagesQuery(conversationId));
  parameters.messageId = message.id;
});

async function openRoute(route) {
  const client = AUTH_ROUTES.includes(route) ? createTestClient() : manager;
  renderApp(client, {
    path: route.path.replace(/:(\w+)\??/g, (match, name) => parameters[name]),
    database: instrumentDatabase(client.database, { isReadOnly: true }),
  });
  await waitFor(() => {
    screen.UNSAFE_getByType(route.getComponent());
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' }).length).toBe(0);
  });
}

describe.each([...AUTH_ROUTES, ...ROUTES])('$name', (route) => {
  let unlabelledControls;
  let clippedTexts;

  beforeAll(async () => {
    await openRoute(route);
    unlabelledControls = listUnlabelledControls(screen.root);
    clippedTexts = listClippedTexts(screen.root);
  });

  test('every control has a role and a name', () => {
    expect(unlabelledControls).toEqual([]);
  });

  test('no fixed height clips text at 200%', () => {
    expect(clippedTexts).toEqual([]);
  });
});

// The proposer's transactions in src/services/changeRequests.js.
import { changeRequestSchema } from '../../domain/changeRequests.js';
import { proposeChangeRequest, withdrawChangeRequest } from '../../src/services/changeRequests.js';
import {
  createTestChangeRequest,
  decideTestChangeRequest,
  editTestChangeRequest,
  fetchChangeRequest,
} from '../support/changeRequests.js';
import { createTestMember } from '../support/clients.js';
import { createServerProject } from '../support/serverTeam.js';

let project;
let proposer;
let changeRequest;

beforeAll(async () => {
  project = await createServerProject();
  proposer = await createTestMember(project, 'engineer');
});

beforeEach(async () => {
  changeRequest = await createTestChangeRequest(proposer, project.projectId, { title: 'Original' });
});

function editTitle(title) {
  return editTestChangeRequest(proposer, changeRequest, { title });
}

async function fetchRevision() {
  return (await fetchChangeRequest(proposer, changeRequest)).revision;
}

test('a proposal that is sent again stays at revision 1', async () => {
  const fields = changeRequestSchema.cast({ title: 'Original' });

  await proposeChangeRequest(proposer.database, changeRequest, fields);

  expect(await fetchRevision()).toBe(1);
});

test('an edit increments the revision', async () => {
  await editTitle('Edited');

  expect(await fetchRevision()).toBe(2);
});

test('an edit that changes no field keeps the revision', async () => {
  await editTitle('Original');

  expect(await fetchRevision()).toBe(1);
});

test('the second of two edits from one revision is rejected', async () => {
  await editTitle('First');

  await expect(editTitle('Second')).rejects.toMatchObject({ code: 'stale-revision' });
});

describe('after a decision', () => {
  beforeEach(() => decideTestChangeRequest(project.manager, changeRequest));

  test('an edit is rejected', async () => {
    await expect(editTitle('Edited')).rejects.toMatchObject({ code: 'change-request-closed' });
  });

  test('a withdrawal is rejected', async () => {
    const withdrawal = withdrawChangeRequest(proposer.database, changeRequest);

    await expect(withdrawal).rejects.toMatchObject({ code: 'change-request-closed' });
  });
});

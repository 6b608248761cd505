import { createRecord, deleteRecord, updateRecord } from '../../dev/projectActions.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { fetchRecord, fetchSummary } from '../support/queries.js';
import { driver } from '../support/serverTeam.js';
import { fetchEventKinds } from '../support/storedRecords.js';

let projectId;
let manager;
beforeAll(async () => {
  ({ projectId, manager } = await createTestProject());
});

async function createDoc() {
  const id = await createRecord(manager, projectId, 'docs', {
    title: 'Outage',
    type: 'runbook',
    body: 'Original',
  });
  const { revision } = await fetchRecord(manager, projectId, 'docs', id);
  return { id, baseRevision: revision };
}

function updateDoc(doc, fields) {
  return updateRecord(manager, projectId, 'docs', { ...doc, ...fields });
}

test('an engineer can write a doc', async () => {
  const engineer = await createTestMember({ projectId, manager }, 'engineer');

  const id = await createRecord(engineer, projectId, 'docs', { title: 'Notes' });

  expect(await fetchRecord(manager, projectId, 'docs', id)).toMatchObject({
    updatedBy: engineer.userId,
  });
});

test.each([
  ['a stakeholder', () => createTestMember({ projectId, manager }, 'stakeholder')],
  ['another project’s manager', async () => (await createTestProject()).manager],
])('%s cannot write a doc', async (description, createClient) => {
  const creation = createRecord(await createClient(), projectId, 'docs', { title: 'Notes' });

  await expect(creation).rejects.toMatchObject({ code: 'permission-denied' });
});

test('the listing is a copy of its doc without the body', async () => {
  const doc = await createDoc();

  await updateDoc(doc, { title: 'Renamed' });

  expect(await fetchRecord(manager, projectId, 'docListings', doc.id)).toEqual({
    id: doc.id,
    title: 'Renamed',
    type: 'runbook',
    updatedBy: manager.userId,
    updatedAt: expect.any(Number),
    version: 2,
  });
});

test('the listing is deleted with its doc', async () => {
  const { id } = await createDoc();

  await deleteRecord(manager, projectId, 'docs', id);

  expect(await fetchRecord(manager, projectId, 'docListings', id)).toBeUndefined();
});

test('the second of two saves from one revision is rejected', async () => {
  const doc = await createDoc();
  await updateDoc(doc, { body: 'First' });

  await expect(updateDoc(doc, { body: 'Second' })).rejects.toMatchObject({
    code: 'stale-revision',
  });
});

test('a rename and a text edit from one revision both apply', async () => {
  const doc = await createDoc();

  await updateDoc(doc, { body: 'Edited' });
  await updateDoc(doc, { title: 'Renamed' });

  expect(await fetchRecord(manager, projectId, 'docs', doc.id)).toMatchObject({
    title: 'Renamed',
    body: 'Edited',
  });
});

test.each([
  ['a text edit writes an event', { body: 'Edited' }, ['doc.created', 'doc.updated']],
  ['a rename writes no event', { title: 'Renamed' }, ['doc.created']],
])('%s', async (description, fields, expectedKinds) => {
  const doc = await createDoc();

  await updateDoc(doc, fields);

  expect(await fetchEventKinds(projectId, doc.id)).toEqual(expectedKinds);
});

test('the longest body of three-byte characters is stored', async () => {
  const doc = await createDoc();

  await updateDoc(doc, { body: '服'.repeat(200_000) });

  expect((await fetchRecord(manager, projectId, 'docs', doc.id)).body).toHaveLength(200_000);
});

test('changing the type moves the doc between the summary’s counts', async () => {
  const { projectId: otherProjectId } = await createTestProject({ manager });
  const id = await createRecord(manager, otherProjectId, 'docs', { title: 'Tax', type: 'note' });

  await updateRecord(manager, otherProjectId, 'docs', { id, type: 'spec' });

  expect((await fetchSummary(manager, otherProjectId)).docCounts).toEqual({ note: 0, spec: 1 });
});

test('the 2,001st doc is rejected', async () => {
  const { projectId: fullProjectId } = await createTestProject({ manager });
  await driver.database
    .doc(`projects/${fullProjectId}/summaries/overview`)
    .update({ 'recordCounts.docs': 2000 });

  const creation = createRecord(manager, fullProjectId, 'docs', { title: 'One more' });

  await expect(creation).rejects.toMatchObject({ code: 'limit-exceeded' });
});

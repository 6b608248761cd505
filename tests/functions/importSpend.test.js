import { formatSpendCsv } from '../../domain/csv/exportCsv.js';
import { parseSpendCsv } from '../../domain/csv/spendCsv.js';
import { readRecord } from '../../functions/src/common/documents.js';
import { importRows } from '../../src/services/imports.js';
import { createServerProject, driver, fetchStoredFields } from '../support/serverTeam.js';

const SPEND_CSV =
  'Date,Amount,Category\n2026-01-05,12.50,Hosting\n2026-01-05,12.50,Hosting\n2026-02-01,-5,';

function importSpend({ projectId, manager }, text) {
  const { rows } = parseSpendCsv(text, { currency: 'USD', locale: 'en-US' });
  return importRows(manager.callFunction, { projectId, collectionName: 'spend', rows });
}

let project;
beforeAll(async () => {
  project = await createServerProject();
  await importSpend(project, SPEND_CSV);
});

test('keeps the summary equal to a recount', async () => {
  expect(await fetchStoredFields(`projects/${project.projectId}/summaries/overview`)).toMatchObject(
    {
      recordCounts: { spend: 3 },
      spentMinor: 2000,
      spentByMonth: { '2026-01': 2500, '2026-02': -500 },
      spentByCategory: { Hosting: 2500, Other: -500 },
    },
  );
});

test('changes nothing when repeated', async () => {
  expect(await importSpend(project, SPEND_CSV)).toEqual({ createdCount: 0, updatedCount: 0 });
});

test('importing the project’s own export changes nothing', async () => {
  const entries = await driver.database.collection(`projects/${project.projectId}/spend`).get();
  const text = formatSpendCsv(entries.docs.map(readRecord), { currency: 'USD' });

  expect(await importSpend(project, text)).toEqual({ createdCount: 0, updatedCount: 0 });
});

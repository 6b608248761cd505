import { pressButtons } from '../../browser.js';
import { listStateScenes } from '../stateScenes.js';

const DOC_PATH = 'docs/demo-doc';
const EDITOR_PATH = 'docs/edit/demo-doc';

function openFirstRunbook(page) {
  return page
    .getByRole('button', { name: /Runbook/ })
    .first()
    .click();
}

async function openDiscardDialog(page) {
  await page.getByLabel('Title', { exact: true }).fill('Payment outages');
  await pressButtons('Discard draft')(page);
}

/** Restarts with a draft whose base is older than the saved doc, which needs no write to the doc. */
async function openConflictSheet(page) {
  await page.getByLabel('Text', { exact: true }).fill('Page the on-call engineer first.');
  const draftRows = await page.waitForFunction(() => {
    const rows = Object.entries(localStorage).filter(([key]) => key.includes('/drafts/'));
    return rows.length === 2 && rows;
  });
  await page.addInitScript(
    (rows) => rows.forEach(([key, row]) => localStorage.setItem(key, row.replace('5%', '2%'))),
    await draftRows.jsonValue(),
  );
  await page.reload();
  await pressButtons('Resolve')(page);
}

export const DOC_SCENES = [
  { name: 'docs', path: 'docs' },
  { name: 'docs-search', path: 'docs?query=refund' },
  ...listStateScenes({ name: 'docs', path: 'docs', collectionName: 'docListings' }),
  { name: 'doc', path: 'docs', prepare: openFirstRunbook },
  ...listStateScenes({ name: 'doc', path: DOC_PATH, collectionName: 'docs', hasEmptyState: false }),
  { name: 'doc-spec', path: 'docs/demo-doc-spec' },
  { name: 'doc-menu', path: DOC_PATH, prepare: pressButtons('More actions') },
  {
    name: 'doc-delete',
    path: DOC_PATH,
    prepare: pressButtons('More actions', 'Delete doc'),
  },
  { name: 'doc-missing', path: 'docs/unknown', isPhoneOnly: true },
  { name: 'doc-new', path: 'docs/edit' },
  { name: 'doc-editor', path: EDITOR_PATH },
  ...listStateScenes({
    name: 'doc-editor',
    path: EDITOR_PATH,
    collectionName: 'docs',
    hasEmptyState: false,
  }),
  { name: 'doc-editor-preview', path: EDITOR_PATH, prepare: pressButtons('Preview') },
  { name: 'doc-editor-discard', path: EDITOR_PATH, prepare: openDiscardDialog },
  { name: 'doc-editor-conflict', path: EDITOR_PATH, prepare: openConflictSheet },
];

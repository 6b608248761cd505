import { pressButtons } from '../../browser.js';
import { listStateScenes } from '../stateScenes.js';

const MOCKUP_FILE = 'dev/demo/mockups/currency.webp';
const DESIGN_PATH = 'designs/demo-design';
const UNREADABLE_FILE = { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('text') };
// The browser build resizes in JavaScript, which takes seconds.
const ENCODING_TIMEOUT_MS = 60_000;

async function chooseFile(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons('Choose from library')(page),
  ]);
  await fileChooser.setFiles(file);
}

async function chooseMockup(page) {
  await chooseFile(page, MOCKUP_FILE);
  await page
    .getByRole('button', { name: 'Replace image' })
    .waitFor({ timeout: ENCODING_TIMEOUT_MS });
}

async function chooseUnreadableFile(page) {
  await chooseFile(page, UNREADABLE_FILE);
  await page.getByRole('alert').waitFor();
}

async function startPendingEncoding(page) {
  await page.evaluate(() => {
    window.imagePicker.encodeImage = (uri, { onVariantStart }) =>
      new Promise(() => onVariantStart('fullSize'));
  });
  await chooseFile(page, MOCKUP_FILE);
  await page.getByRole('progressbar', { name: 'Resizing image…' }).waitFor();
}

/** The replaced transaction stores nothing and never resolves. */
async function startPendingUpload(page) {
  await page.evaluate(() => {
    window.database.runInTransaction = (operation) =>
      new Promise(() => operation({ getDocument: () => null, setDocument: () => {} }));
  });
  await chooseMockup(page);
  await page.getByLabel('Title').fill('Currency picker');
  await pressButtons('Save')(page);
  await page.getByRole('progressbar', { name: /^Uploading/ }).waitFor();
}

function openSecondDesign(page) {
  return page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .nth(1)
    .click();
}

async function denyLibraryAccess(page) {
  await page.evaluate(() => {
    window.imagePicker.requestLibraryAccess = async () => false;
  });
  await pressButtons('Choose from library')(page);
}

export const DESIGN_SCENES = [
  { name: 'designs', path: 'designs' },
  ...listStateScenes({ name: 'designs', path: 'designs', collectionName: 'designItems' }),
  { name: 'design', path: DESIGN_PATH },
  ...listStateScenes({
    name: 'design',
    path: DESIGN_PATH,
    collectionName: 'designItems',
    hasEmptyState: false,
  }),
  {
    name: 'design-thumbnail-only',
    path: 'designs',
    isOffline: true,
    prepare: openSecondDesign,
    isPhoneOnly: true,
  },
  { name: 'design-image-missing', path: 'images/unknown', isPhoneOnly: true },
  { name: 'design-from-gallery', path: 'designs', prepare: openSecondDesign },
  { name: 'design-zoomed', path: 'designs/demo-wide-design', prepare: pressButtons('Zoom in') },
  { name: 'design-full-screen', path: DESIGN_PATH, prepare: pressButtons('Full screen') },
  { name: 'design-menu', path: DESIGN_PATH, prepare: pressButtons('More actions') },
  {
    name: 'design-delete',
    path: DESIGN_PATH,
    prepare: pressButtons('More actions', 'Delete design'),
  },
  { name: 'design-missing', path: 'designs/unknown', isPhoneOnly: true },
  { name: 'design-editor', path: 'designs/edit/demo-design' },
  { name: 'design-editor-new', path: 'designs/edit', prepare: chooseMockup },
  { name: 'design-editor-encoding', path: 'designs/edit', prepare: startPendingEncoding },
  { name: 'design-editor-uploading', path: 'designs/edit', prepare: startPendingUpload },
  { name: 'design-editor-denied', path: 'designs/edit', prepare: denyLibraryAccess },
  {
    name: 'design-editor-invalid',
    path: 'designs/edit',
    prepare: pressButtons('Save'),
    isPhoneOnly: true,
  },
  {
    name: 'design-editor-unreadable',
    path: 'designs/edit',
    prepare: chooseUnreadableFile,
    isPhoneOnly: true,
  },
];

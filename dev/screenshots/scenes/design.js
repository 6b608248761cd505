import { pressButtons } from '../../browser.js';
import { listStateScenes } from '../stateScenes.js';

const MOCKUP_FILE = 'dev/demo/mockups/currency.webp';
const UNREADABLE_FILE = { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('text') };

async function chooseFile(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons('Choose from library')(page),
  ]);
  await fileChooser.setFiles(file);
}

async function chooseMockup(page) {
  await chooseFile(page, MOCKUP_FILE);
  await page.getByRole('button', { name: 'Replace image' }).waitFor();
}

async function chooseUnreadableFile(page) {
  await chooseFile(page, UNREADABLE_FILE);
  await page.getByRole('alert').waitFor();
}

async function startPendingEncoding(page) {
  await page.evaluate(() => {
    window.imagePicker.encodeImage = () => new Promise(() => {});
  });
  await chooseFile(page, MOCKUP_FILE);
  await page.getByRole('progressbar', { name: 'Preparing image…' }).waitFor();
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
  { name: 'design', path: 'designs/demo-design' },
  { name: 'design-from-gallery', path: 'designs', prepare: pressButtons(/^Order confirmation/) },
  { name: 'design-zoomed', path: 'designs/demo-wide-design', prepare: pressButtons('Zoom in') },
  { name: 'design-full-screen', path: 'designs/demo-design', prepare: pressButtons('Full screen') },
  { name: 'design-menu', path: 'designs/demo-design', prepare: pressButtons('More actions') },
  {
    name: 'design-delete',
    path: 'designs/demo-design',
    prepare: pressButtons('More actions', 'Delete design'),
  },
  { name: 'design-missing', path: 'designs/unknown', isPhoneOnly: true },
  { name: 'design-editor', path: 'designs/edit/demo-design' },
  { name: 'design-editor-new', path: 'designs/edit', prepare: chooseMockup },
  { name: 'design-editor-progress', path: 'designs/edit', prepare: startPendingEncoding },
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

import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

const PIPELINE_PATH = 'builds/pipelines/demo-web-checkout';
const FAILED_RUN_PATH = 'builds/runs/demo-web-checkout_482_1';

async function searchLog(page) {
  await page.getByRole('searchbox').fill('cart/total');
  await page.getByText('1 of 2', { exact: true }).waitFor();
}

function waitForRetryButton(page) {
  return page.getByRole('button', { name: 'Retry', exact: true }).waitFor();
}

async function openFailingPipeline(page) {
  await pressButtons(/^nightly-e2e/)(page);
  await waitForRetryButton(page);
}

function turnWrapOff(page) {
  return page.getByRole('switch', { name: 'Wrap' }).click();
}

export const BUILD_SCENES = [
  { name: 'builds', path: 'builds' },
  { name: 'builds-selected', path: 'builds', prepare: openFailingPipeline },
  ...listStateScenes({ name: 'builds', path: 'builds', collectionName: 'pipelines' }),
  { name: 'pipeline-new', path: 'builds/new' },
  { name: 'pipeline-runs', path: 'builds', prepare: pressButtons(/^All runs of web-checkout/) },
  ...listStateScenes({
    name: 'pipeline-runs',
    path: PIPELINE_PATH,
    collectionName: 'buildRuns',
    hasEmptyState: false,
  }),
  { name: 'pipeline-settings', path: `${PIPELINE_PATH}/settings` },
  {
    name: 'pipeline-delete',
    path: `${PIPELINE_PATH}/settings`,
    prepare: pressButtons('Delete pipeline'),
  },
  { name: 'pipeline-webhook', path: `${PIPELINE_PATH}/webhook` },
  {
    name: 'pipeline-rotate',
    path: `${PIPELINE_PATH}/webhook`,
    prepare: pressButtons('Rotate token'),
  },
  { name: 'build-run', path: FAILED_RUN_PATH, prepare: waitForRetryButton },
  { name: 'build-run-menu', path: FAILED_RUN_PATH, prepare: pressButtons('More actions') },
  { name: 'build-run-search', path: FAILED_RUN_PATH, prepare: searchLog },
  {
    name: 'build-run-stakeholder',
    path: FAILED_RUN_PATH,
    user: DEMO_USERS.sara,
    prepare: (page) => page.getByText(/can run this again/).waitFor(),
    isPhoneOnly: true,
  },
  { name: 'build-run-running', path: 'builds/runs/demo-payments-api_1207_1', isPhoneOnly: true },
  { name: 'build-run-retried', path: 'builds/runs/demo-web-checkout_477_2', isPhoneOnly: true },
  { name: 'build-run-not-started', path: 'builds/runs/demo-nightly-e2e_304_2', isPhoneOnly: true },
  { name: 'build-run-missing', path: 'builds/runs/unknown', isPhoneOnly: true },
  ...listStateScenes({
    name: 'build-run',
    path: FAILED_RUN_PATH,
    collectionName: 'logChunks',
    hasEmptyState: false,
  }),
  { name: 'build-log', path: `${FAILED_RUN_PATH}/log` },
  {
    name: 'build-log-unwrapped',
    path: `${FAILED_RUN_PATH}/log`,
    prepare: turnWrapOff,
    isPhoneOnly: true,
  },
];

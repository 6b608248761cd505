import { addDays } from 'date-fns/addDays';
import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';
import { listStateScenes } from '../stateScenes.js';

const PIPELINE_ID = 'demo-web-checkout';
const PIPELINE_PATH = `builds/pipelines/${PIPELINE_ID}`;
const FAILED_RUN_PATH = 'builds/runs/demo-web-checkout_482_1';
const QUEUED_RETRY_ID = 'demo-nightly-e2e_304_2';
// Keeps a queued retry from timing out, however long the capture takes.
const FUTURE_TIME = addDays(new Date(), 1).getTime();
const SAMPLE_TOKEN = `mp_${'0123456789abcdef'.repeat(3)}`;

async function searchLog(page) {
  await page.getByRole('searchbox').fill('cart/total');
  await page.getByText('1 of 2', { exact: true }).waitFor();
}

function waitForRetryButton(page) {
  return page.getByRole('button', { name: 'Retry', exact: true }).waitFor();
}

async function openFailingPipeline(page) {
  await pressButtons(/#311 failed$/)(page);
  await waitForRetryButton(page);
}

function openFirstPipelineRuns(page) {
  return page
    .getByRole('button', { name: /^All runs of/ })
    .first()
    .click();
}

/** Answers calls of `functionName` in the browser, so that the demo data stays unchanged. */
function stubTokenResponse(page, functionName) {
  return page.route(`**/*${functionName}`, (route) =>
    route.fulfill({ json: { result: { token: SAMPLE_TOKEN } } }),
  );
}

async function showRotatedToken(page) {
  await stubTokenResponse(page, 'rotatePipelineToken');
  await pressButtons('Rotate token', 'Rotate')(page);
  await page.getByText(SAMPLE_TOKEN, { exact: true }).waitFor();
}

async function submitNewPipeline(page) {
  await stubTokenResponse(page, 'createPipeline');
  await page.getByLabel('Name', { exact: true }).fill('web-checkout');
  await pressButtons('Create pipeline')(page);
  await page.getByText(SAMPLE_TOKEN, { exact: true }).waitFor();
}

function disableWrapping(page) {
  return page.getByRole('switch', { name: 'Wrap' }).click();
}

export const BUILD_SCENES = [
  { name: 'builds', path: 'builds' },
  { name: 'builds-selected', path: 'builds', prepare: openFailingPipeline },
  ...listStateScenes({ name: 'builds', path: 'builds', collectionName: 'pipelines' }),
  { name: 'pipeline-new', path: 'builds/new' },
  {
    name: 'pipeline-connect',
    path: 'builds/new',
    generatedId: PIPELINE_ID,
    fieldOverrides: { [PIPELINE_ID]: { lastDeliveryAt: null } },
    prepare: submitNewPipeline,
  },
  {
    name: 'pipeline-runs-empty',
    path: PIPELINE_PATH,
    fault: { collectionName: 'buildRuns', state: 'empty' },
  },
  { name: 'pipeline-runs', path: 'builds', prepare: openFirstPipelineRuns },
  ...listStateScenes({
    name: 'pipeline-runs',
    path: PIPELINE_PATH,
    collectionName: 'buildRuns',
    hasEmptyState: false,
  }),
  { name: 'pipeline-settings', path: `${PIPELINE_PATH}/settings` },
  ...listStateScenes({
    name: 'pipeline-settings',
    path: `${PIPELINE_PATH}/settings`,
    collectionName: 'pipelines',
    hasEmptyState: false,
  }),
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
  { name: 'pipeline-token', path: `${PIPELINE_PATH}/webhook`, prepare: showRotatedToken },
  ...listStateScenes({
    name: 'pipeline-webhook',
    path: `${PIPELINE_PATH}/webhook`,
    collectionName: 'pipelines',
    hasEmptyState: false,
  }),
  { name: 'build-run', path: FAILED_RUN_PATH, prepare: waitForRetryButton },
  { name: 'build-run-menu', path: FAILED_RUN_PATH, prepare: pressButtons('More actions') },
  { name: 'build-run-search', path: FAILED_RUN_PATH, prepare: searchLog },
  {
    name: 'build-run-stakeholder',
    path: FAILED_RUN_PATH,
    user: DEMO_USERS.sara,
    prepare: (page) => page.getByText(/^Only managers and engineers/).waitFor(),
    isPhoneOnly: true,
  },
  { name: 'build-run-running', path: 'builds/runs/demo-payments-api_1207_1', isPhoneOnly: true },
  { name: 'build-run-retried', path: 'builds/runs/demo-web-checkout_477_2', isPhoneOnly: true },
  { name: 'build-run-not-started', path: `builds/runs/${QUEUED_RETRY_ID}`, isPhoneOnly: true },
  {
    name: 'build-run-manual',
    path: `builds/runs/${QUEUED_RETRY_ID}`,
    fieldOverrides: { [QUEUED_RETRY_ID]: { queuedAt: FUTURE_TIME } },
    isPhoneOnly: true,
  },
  { name: 'build-run-missing', path: 'builds/runs/unknown', isPhoneOnly: true },
  ...listStateScenes({
    name: 'build-run',
    path: FAILED_RUN_PATH,
    collectionName: 'logChunks',
    hasEmptyState: false,
  }),
  { name: 'build-log', path: `${FAILED_RUN_PATH}/log` },
  ...listStateScenes({
    name: 'build-log',
    path: `${FAILED_RUN_PATH}/log`,
    collectionName: 'buildRuns',
    hasEmptyState: false,
  }),
  {
    name: 'build-log-unwrapped',
    path: `${FAILED_RUN_PATH}/log`,
    prepare: disableWrapping,
    isPhoneOnly: true,
  },
];

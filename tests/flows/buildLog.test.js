import { act, screen } from '@testing-library/react-native';
import { postRunRecord } from '../../dev/buildActions.js';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createProjectWithPipeline, generateLog } from '../support/builds.js';

const SHORT_LOG = '10%\r100%\n0 errors\r\n\x1b[31mERROR\x1b[0m: failed';

let manager;
let shortLogPath;
let longLogPath;

beforeAll(async () => {
  const project = await createProjectWithPipeline();
  const postLog = async (number, log) =>
    `builds/runs/${await postRunRecord(project.pipeline, { number, status: 'failed', log })}`;
  manager = project.manager;
  shortLogPath = await postLog(1, SHORT_LOG);
  longLogPath = await postLog(2, generateLog({ lineCount: 50_000, errorLineNumber: 49_990 }));
});

test('a 50,000-line log opens at its first error', async () => {
  renderApp(manager, { path: longLogPath });

  expect(await screen.findByLabelText(/^Error on line 49990: ERROR: failed/)).toBeOnTheScreen();
});

test('search reaches a line far from the loaded ones', async () => {
  renderApp(manager, { path: longLogPath });

  await fillField('Search 50,000 lines', 'step 12345 ');

  expect(await screen.findByLabelText(/^Line 12345: step 12345/)).toBeOnTheScreen();
});

test('searching a long log without a connection shows the offline error', async () => {
  const { device } = renderApp(manager, { path: longLogPath });
  await screen.findByText('Error 1 of 1');
  act(() => device.setIsOnline(false));

  await fillField('Search 50,000 lines', 'step');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('Next match moves to the second of two matches', async () => {
  renderApp(manager, { path: shortLogPath });
  await fillField('Search 3 lines', 'error');
  await screen.findByText('1 of 2');

  await pressButton('Next match');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('Copy gives the cleaned log', async () => {
  const { device } = renderApp(manager, { path: shortLogPath });

  await pressButton('Copy');
  await screen.findByText('Log copied');

  expect(device.copyText).toHaveBeenCalledWith('100%\n0 errors\nERROR: failed');
});

test('Full screen keeps the search', async () => {
  renderApp(manager, { path: shortLogPath });
  await fillField('Search 3 lines', 'ERROR: failed');

  await pressButton('Full screen');
  await screen.findByRole('heading', { name: 'Log' });

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

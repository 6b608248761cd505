// Usage: runWithPreview.js COMMAND [ARG…]. Seeds the demo data, serves a minified web export of the
// dev entry at $MILEPOST_PREVIEW_URL, and runs the command.
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { seedDemoData } from '../demo/index.js';
import { LOOPBACK_HOST } from '../emulatorConfig.js';
import { createShutdownSignal, exitWithError, runCommand } from './processes.js';

const signal = createShutdownSignal();
const [exportExitCode] = await Promise.all([
  runCommand(['expo', 'export', '--platform', 'web'], {
    workingDirectory: 'dev',
    signal,
    environment: { EXPO_UNSTABLE_HEADLESS: '1' },
  }),
  seedDemoData(),
]);
if (exportExitCode !== 0) exitWithError(`expo export exited with code ${exportExitCode}.`);

const server = createServer(sirv('dev/dist', { single: true, maxAge: 3600 })).listen(
  0,
  LOOPBACK_HOST,
);
await once(server, 'listening');

const environment = { MILEPOST_PREVIEW_URL: `http://${LOOPBACK_HOST}:${server.address().port}` };
process.exit(await runCommand(process.argv.slice(2), { signal, environment }));

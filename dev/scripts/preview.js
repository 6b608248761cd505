import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../emulatorConfig.js';
import { runCommand } from './processes.js';

/** Writes a web export of the dev entry. Resolves to the exit code. */
export function exportPreview(signal, extraArgs = []) {
  return runCommand(['expo', 'export', '--platform', 'web', ...extraArgs], {
    workingDirectory: 'dev',
    signal,
    environment: { EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Serves that export at $MILEPOST_PREVIEW_URL while `command` runs. Resolves to its exit code. */
export async function runWithPreview(command, signal) {
  const server = createServer(sirv('dev/dist', { single: true, maxAge: 3600 }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const environment = { MILEPOST_PREVIEW_URL: `http://${LOOPBACK_HOST}:${server.address().port}` };
  return runCommand(command, { signal, environment }).finally(() => server.close());
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { AUTH_EMULATOR_API_URL, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulatorConfig.js';
import {
  exitWithError,
  findExecutable,
  OFFLINE_ENVIRONMENT,
  requireFreePort,
} from './processes.js';

const EMULATOR_LOG_FILE = 'emulators-debug.log';

// The JVM's optimizing compiler and parallel collector cost more CPU time than they save here.
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const PREREQUISITES = {
  java: 'Java is missing. The Firestore emulator needs version 11 or later.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
};

async function checkPrerequisites() {
  for (const [executableName, message] of Object.entries(PREREQUISITES)) {
    if (!findExecutable(executableName)) exitWithError(message);
  }
  for (const [emulatorName, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `the ${emulatorName} emulator`);
  }
}

// E-mail enumeration protection is on by default in production and off in the emulator.
async function enableEmailPrivacy() {
  const response = await fetch(`${AUTH_EMULATOR_API_URL}/config`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
  if (!response.ok) throw new Error(`Auth emulator config returned status ${response.status}`);
}

/** Starts the emulators, runs `operation` and stops them. Resolves to the operation's result. */
export async function runWithEmulators(
  { configFile = 'firebase.dev.json', extraArgs = [], signal },
  operation,
) {
  await checkPrerequisites();
  console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_FILE})`);

  const args = [
    'emulators:start',
    '--config',
    configFile,
    '--project',
    EMULATOR_PROJECT_ID,
    '--only',
    Object.keys(EMULATOR_PORTS).join(),
    ...extraArgs,
  ];
  // Detached from the terminal's Ctrl-C: a second interrupt would make the CLI skip its clean-up.
  const child = spawn('firebase', args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      JAVA_TOOL_OPTIONS,
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const logStream = createWriteStream(EMULATOR_LOG_FILE);
  child.stdout.pipe(logStream);
  child.stderr.pipe(logStream, { end: false });

  const exitPromise = once(child, 'exit');
  const isReady = await new Promise((resolve) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) resolve(false);
      if (line.includes('All emulators ready')) resolve(true);
    });
    exitPromise.then(() => resolve(false));
  });

  try {
    if (!isReady) throw new Error(`The emulators did not start. See ${EMULATOR_LOG_FILE}.`);
    await enableEmailPrivacy();
    return signal.aborted ? 1 : await operation();
  } finally {
    child.kill('SIGINT');
    await exitPromise;
  }
}

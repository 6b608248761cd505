import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { seedDemoData } from '../demo/index.js';
import { DEMO_PASSWORD, DEMO_USERS } from '../demo/users.js';
import { EMULATOR_PORTS } from '../emulatorConfig.js';
import { FAKE_CI_PORT, startFakeCiServer } from '../fakeCiServer.js';
import { runWithEmulators } from './emulators.js';
import { createShutdownSignal, requireFreePort, runCommand } from './processes.js';

const EXPO_PORT = 8081;
const DATA_DIRECTORY = 'dev/.data';
const LAN_CONFIG_FILE = 'firebase.lan.json';

// A phone reaches the emulators over the local network, and the CLI has no flag for their host.
function writeLanConfig() {
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'));
  for (const emulatorName of Object.keys(EMULATOR_PORTS)) {
    config.emulators[emulatorName].host = '0.0.0.0';
  }
  writeFileSync(LAN_CONFIG_FILE, JSON.stringify(config, null, 2));
}

function printLogins() {
  console.log(`\nTest logins (password: ${DEMO_PASSWORD})`);
  for (const { role, email } of Object.values(DEMO_USERS)) {
    console.log(`  ${role.padEnd(12)} ${email}`);
  }
}

await requireFreePort(EXPO_PORT, 'Expo');
await requireFreePort(FAKE_CI_PORT, 'the fake CI server');
writeLanConfig();

const signal = createShutdownSignal();
const importArgs = existsSync(DATA_DIRECTORY) ? ['--import', DATA_DIRECTORY] : [];
const extraArgs = [...importArgs, '--export-on-exit', DATA_DIRECTORY];

const exitCode = await runWithEmulators(
  { configFile: LAN_CONFIG_FILE, extraArgs, signal },
  async () => {
    await startFakeCiServer({ port: FAKE_CI_PORT });
    await seedDemoData();
    printLogins();
    const expoExitCode = signal.aborted
      ? 0
      : await runCommand(['expo', 'start', 'dev', '--go', '--port', String(EXPO_PORT)], { signal });
    console.log(`Saving the emulators' data to ${DATA_DIRECTORY}`);
    return signal.aborted ? 0 : expoExitCode;
  },
);
process.exit(exitCode);

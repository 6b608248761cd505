// Usage: runWithEmulators.js COMMAND [ARG…]. Runs the command against empty emulators on loopback.
import { runWithEmulators } from './emulators.js';
import { createShutdownSignal, runCommand } from './processes.js';

const signal = createShutdownSignal();
process.exitCode = await runWithEmulators({ signal }, () =>
  runCommand(process.argv.slice(2), { signal }),
);

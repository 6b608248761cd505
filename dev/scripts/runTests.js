// Usage: runTests.js [JEST_ARG…]. Runs Jest, and then the browser tests, on emulators that hold the
// demo data. The browser preview is exported meanwhile.
import { seedDemoData } from '../demo/index.js';
import { runWithEmulators } from './emulators.js';
import { exportPreview, runWithPreview } from './preview.js';
import { createShutdownSignal, runCommand } from './processes.js';

// This option runs every function in one process, instead of starting a process for each. Tests of
// concurrent calls run the handlers in the test's process.
const EMULATOR_ARGS = ['--inspect-functions'];

const signal = createShutdownSignal();
const exportPromise = exportPreview(signal, ['--no-minify']);

const exitCode = await runWithEmulators({ extraArgs: EMULATOR_ARGS, signal }, async () => {
  await seedDemoData();
  return (
    (await runCommand(['jest', ...process.argv.slice(2)], { signal })) ||
    (await exportPromise) ||
    runWithPreview(['playwright', 'test'], signal)
  );
});
process.exit(exitCode);

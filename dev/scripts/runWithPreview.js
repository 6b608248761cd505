// Usage: runWithPreview.js COMMAND [ARG…]. Runs the command against the minified browser preview,
// on emulators that hold the demo data.
import { seedDemoData } from '../demo/index.js';
import { runWithEmulators } from './emulators.js';
import { exportPreview, runWithPreview } from './preview.js';
import { createShutdownSignal } from './processes.js';

const signal = createShutdownSignal();
const exportPromise = exportPreview(signal);

const exitCode = await runWithEmulators({ signal }, async () => {
  await seedDemoData();
  return (await exportPromise) || runWithPreview(process.argv.slice(2), signal);
});
process.exit(exitCode);

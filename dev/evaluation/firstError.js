// Usage: node dev/evaluation/firstError.js DIRECTORY [--half tuning|held-out] [--misses]
// DIRECTORY holds `labels*.json` files that map a log's path to `{ firstLine, lastLine, ranges? }`.
// A log is named `<project>__<run>.log`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findFirstErrorLine } from '../../domain/builds/firstError.js';
import { parseLogLines } from '../../domain/builds/logLines.js';
import { exitWithError } from '../scripts/processes.js';

const LINE_TOLERANCE = 10;
const HALVES = ['tuning', 'held-out'];

const {
  values: options,
  positionals: [directory],
} = parseArgs({
  allowPositionals: true,
  options: { half: { type: 'string' }, misses: { type: 'boolean' } },
});
if (!directory) {
  exitWithError('Name the log directory: node dev/evaluation/firstError.js DIRECTORY');
}

function getProjectName(logPath) {
  return logPath.slice(0, logPath.lastIndexOf('__'));
}

/** Projects alternate between the halves in name order, so no project has a log in both. */
function selectLogPaths(logPaths) {
  if (!options.half) return logPaths;
  const projectNames = [...new Set(logPaths.map(getProjectName))].sort();
  return logPaths.filter(
    (logPath) => HALVES[projectNames.indexOf(getProjectName(logPath)) % 2] === options.half,
  );
}

function evaluateLog(logPath, { firstLine, lastLine, ranges = [[firstLine, lastLine]] }) {
  const logText = readFileSync(path.join(directory, logPath), 'utf8');
  const lineNumber = findFirstErrorLine(logText);
  const isHit =
    lineNumber !== null &&
    ranges.some(
      ([start, end]) => lineNumber >= start - LINE_TOLERANCE && lineNumber <= end + LINE_TOLERANCE,
    );
  if (!isHit && options.misses) {
    console.log(`  ${logPath}: expected ${JSON.stringify(ranges)}, received ${lineNumber}`);
    if (lineNumber) console.log(`    ${parseLogLines(logText)[lineNumber - 1].slice(0, 140)}`);
  }
  return isHit;
}

for (const labelFile of readdirSync(directory).filter((name) => /^labels.*\.json$/.test(name))) {
  const labels = JSON.parse(readFileSync(path.join(directory, labelFile), 'utf8'));
  const logPaths = selectLogPaths(Object.keys(labels));
  const hitCount = logPaths.filter((logPath) => evaluateLog(logPath, labels[logPath])).length;
  const percent = ((hitCount * 100) / logPaths.length).toFixed(1);
  console.log(`${labelFile}: ${hitCount} of ${logPaths.length} (${percent}%)`);
}

import { parseLogLines } from './logLines.js';

const MAX_ERROR_LINES = 100;
// Bounds the time that a pattern can take on a very long line.
const MAX_MATCHED_LENGTH = 300;

// How CI runners print the start of a command, and its failure.
const COMMAND_START = /^(\$ |##\[group\]Run )/;
const COMMAND_FAILURE =
  /" (failed and )?exited with [1-9]|^##\[error\]Process completed|^ERROR: (Job failed: exit|script returned)|^Exited with code|marked build as failure$/;

const TEST_FAILURES = [
  /^\s*(--- )?FAIL(ED)?\b/,
  /^\s*(Failures?:$|● (?!Console)|[✕×✗] |not ok \d+ (?!.*# TODO))/,
  /^\s*\d+\) \S/,
  /^=+ (FAILURES|ERRORS) =+$/,
  /(\.\.\.|: ) +FAIL(ED)?\b|\S FAILED$|\[FAIL(ED)?\]/,
  /^\s*Failed \d+\/\d+ /,
];

const DIAGNOSTICS = [
  /[:(]\d+\)?(: | - )(fatal )?error\b/i,
  /^\s*\d+:\d+\s+error\s/,
  /^error\[\w+\]|\berror [A-Z]+\d+:/,
  /^(\*\* \()?[\w.]*\w(Error|Exception)[:)]/,
  /^panic: |\bpanicked at /,
  /^##\[error\]/,
];

const ERROR_LABELS = [/^\W*(fatal|error)\b[:\] ]/i, /\b(ERROR|FATAL)\b|\bERR!|^npm error |^E: /];

const FAILURE_PHRASES = [
  /\w(Error|Exception)\b|\berror:/,
  /(?<!\b0 )\b(failed|failure|aborted|timed out)\b(?!\W+0\b)/i,
  /not found|no such file|permission denied|segmentation fault|out of memory/i,
];

// The most specific evidence first. Weak evidence counts only within `maxDistance` lines of the
// command's failure, because tests and tools print such words while they succeed.
const PATTERN_TIERS = [
  { patterns: TEST_FAILURES, maxDistance: Infinity },
  { patterns: DIAGNOSTICS, maxDistance: Infinity },
  { patterns: ERROR_LABELS, maxDistance: 200 },
  { patterns: FAILURE_PHRASES, maxDistance: 30 },
];

function findMatchingIndexes(lines, patterns, startIndex, endIndex) {
  const indexes = [];
  for (let index = startIndex; index < endIndex && indexes.length < MAX_ERROR_LINES; index += 1) {
    const line = lines[index].slice(0, MAX_MATCHED_LENGTH);
    if (line !== '' && patterns.some((pattern) => pattern.test(line))) indexes.push(index);
  }
  return indexes;
}

/** Returns the index range of the first failed command's output, or null if the log names none. */
function findFailedCommandOutput(lines) {
  const endIndex = lines.findIndex((line) => COMMAND_FAILURE.test(line));
  if (endIndex === -1) return null;
  const commandIndex = lines.slice(0, endIndex).findLastIndex((line) => COMMAND_START.test(line));
  return { startIndex: commandIndex + 1, endIndex };
}

function findErrorIndexes(lines) {
  const commandOutput = findFailedCommandOutput(lines);
  const { startIndex, endIndex } = commandOutput ?? { startIndex: 0, endIndex: lines.length };
  for (const { patterns, maxDistance } of PATTERN_TIERS) {
    const firstIndex = commandOutput ? Math.max(startIndex, endIndex - maxDistance) : startIndex;
    const indexes = findMatchingIndexes(lines, patterns, firstIndex, endIndex);
    if (indexes.length > 0) return indexes;
  }
  if (!commandOutput) return [];

  const lastOutputIndex = lines.slice(0, endIndex).findLastIndex((line) => /\w/.test(line));
  return [lastOutputIndex >= startIndex ? lastOutputIndex : endIndex];
}

/**
 * Returns the 1-based numbers of the lines that explain a failure, in order. Only the failed
 * command's output is searched, since commands that succeed print errors too.
 */
export function findErrorLineNumbers(lines) {
  return findErrorIndexes(lines).map((index) => index + 1);
}

/** Returns a 1-based line number, with lines split on `\n`, or null. */
export function findFirstErrorLine(rawLogText) {
  return findErrorLineNumbers(parseLogLines(rawLogText))[0] ?? null;
}

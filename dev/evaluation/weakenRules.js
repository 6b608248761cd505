// Replaces each condition of firestore.rules with `true` in turn, and checks that a rules test fails.
// Usage: weakenRules.js [LINE…]
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The rules have one condition per line, after `if`, `return` or `&&`. A `get…` function returns none.
const CONDITION_PATTERN =
  /(?<!function get.*\n)^( *(?:allow [a-z, ]+: if|return|&&) )([^;]+?)(?=\n\s*&& |;)/gm;

const TESTS_DIRECTORY = 'tests/rules';

const rules = readFileSync('firestore.rules', 'utf8');
const rulesFile = path.join(mkdtempSync(path.join(tmpdir(), 'milepost-rules-')), 'firestore.rules');
const requestedLineNumbers = process.argv.slice(2).map(Number);

function listMutants() {
  return [...rules.matchAll(CONDITION_PATTERN)].map(
    ({ 0: match, 1: prefix, 2: condition, index }) => ({
      condition: condition.replace(/\s+/g, ' '),
      lineNumber: rules.slice(0, index + prefix.length).split('\n').length,
      text: `${rules.slice(0, index)}${prefix}true${rules.slice(index + match.length)}`,
    }),
  );
}

let testFiles = readdirSync(TESTS_DIRECTORY).map((fileName) =>
  path.join(TESTS_DIRECTORY, fileName),
);

function passesTests(files) {
  const env = { ...process.env, FIRESTORE_RULES_FILE: rulesFile };
  const { status, stderr } = spawnSync('npx', ['jest', ...files, '--selectProjects', 'backend'], {
    env,
    encoding: 'utf8',
  });
  if (stderr.includes('Error compiling rules')) throw new Error(`${rulesFile} does not compile`);
  return status === 0;
}

/** Adjacent conditions usually fail the same file, so the file that failed last runs first. */
function findFailingTestFile() {
  const failingFile = testFiles.find((file) => !passesTests([file]));
  if (failingFile) testFiles = [...new Set([failingFile, ...testFiles])];
  return failingFile;
}

writeFileSync(rulesFile, rules);
if (!passesTests(testFiles)) throw new Error('The rules tests fail on the unchanged rules.');

const mutants = listMutants().filter(
  ({ lineNumber }) =>
    requestedLineNumbers.length === 0 || requestedLineNumbers.includes(lineNumber),
);
for (const { condition, lineNumber, text } of mutants) {
  writeFileSync(rulesFile, text);
  const failingFile = findFailingTestFile();
  console.log(`${failingFile ? 'caught  ' : 'SURVIVED'} line ${lineNumber}: ${condition}`);
  if (!failingFile) process.exitCode = 1;
}

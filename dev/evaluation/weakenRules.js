// Replaces each condition of firestore.rules with `true` in turn, and checks that a rules test fails.
// Usage: weakenRules.js [LINE…]
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The rules have one condition per line, after `if`, `return` or `&&`. A `get…` function returns none.
const CONDITION_PATTERN =
  /(?<!function get.*\n)^( *(?:allow [a-z, ]+: if|return|&&) )([\s\S]+?)(?=\n\s*&& |;$)/gm;

// No test can notice this one: without it, reading the uid of a null `auth` denies the request too.
const REDUNDANT_CONDITION = 'request.auth != null';
const TESTS_DIRECTORY = 'tests/rules';

const rules = readFileSync('firestore.rules', 'utf8');
const rulesFile = path.join(mkdtempSync(path.join(tmpdir(), 'milepost-rules-')), 'firestore.rules');
const requestedLineNumbers = process.argv.slice(2).map(Number);

function listMutants() {
  return [...rules.matchAll(CONDITION_PATTERN)].map(
    ({ 0: match, 1: prefix, 2: condition, index }) => ({
      condition: condition.replace(/\s+/g, ' '),
      collectionName: [...rules.slice(0, index).matchAll(/match \/(\w+)/g)].at(-1)[1],
      lineNumber: rules.slice(0, index + prefix.length).split('\n').length,
      text: `${rules.slice(0, index)}${prefix}true${rules.slice(index + match.length)}`,
    }),
  );
}

let testFiles = readdirSync(TESTS_DIRECTORY).map((fileName) =>
  path.join(TESTS_DIRECTORY, fileName),
);

/** Returns the title of the first test in `files` that fails on `rulesFile`, if there is one. */
function findFailingTest(files) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/jest/bin/jest.js', ...files, '--selectProjects', 'backend', '--json'],
    {
      env: { ...process.env, FIRESTORE_RULES_FILE: rulesFile },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  const failedTests = JSON.parse(stdout)
    .testResults.flatMap(({ assertionResults }) => assertionResults)
    .filter(({ status }) => status === 'failed');
  if (stdout.includes('Error compiling rules')) throw new Error(`${rulesFile} does not compile`);
  return failedTests[0]?.fullName;
}

/** Runs the collection's own test file first, and then the one that failed last. */
function findCatchingTest(collectionName) {
  const ownFiles = testFiles.filter((file) => file.includes(collectionName));
  for (const file of new Set([...ownFiles, ...testFiles])) {
    const testTitle = findFailingTest([file]);
    if (testTitle) {
      testFiles = [...new Set([file, ...testFiles])];
      return testTitle;
    }
  }
  return null;
}

writeFileSync(rulesFile, rules);
if (findFailingTest(testFiles)) throw new Error('The rules tests fail on the unchanged rules.');

const mutants = listMutants()
  .filter(({ condition }) => condition !== REDUNDANT_CONDITION)
  .filter(
    ({ lineNumber }) =>
      requestedLineNumbers.length === 0 || requestedLineNumbers.includes(lineNumber),
  );
for (const { condition, collectionName, lineNumber, text } of mutants) {
  writeFileSync(rulesFile, text);
  const testTitle = findCatchingTest(collectionName);
  console.log(
    `line ${lineNumber}: ${condition}\n  ${testTitle ? `caught by: ${testTitle}` : 'SURVIVED'}`,
  );
  if (!testTitle) process.exitCode = 1;
}

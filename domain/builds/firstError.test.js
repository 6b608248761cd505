import { findErrorLineNumbers, findFirstErrorLine } from './firstError.js';

test('skips a count of zero errors and reads through colors', () => {
  expect(findFirstErrorLine('10%\r100%\n0 errors\r\n\x1b[31mERROR\x1b[0m: failed')).toBe(3);
});

test.each([
  '',
  'Downloading error-stack-parser 2.1.4',
  'gcc -Wall -Werror main.c',
  'Tests: 0 failed, 12 passed',
  'Failed: 0, Passed: 12',
  'not ok 3 - rounding # TODO known fault',
  'The command "make" exited with 0.',
])('finds no error in %j', (rawLogText) => {
  expect(findFirstErrorLine(rawLogText)).toBeNull();
});

test.each([
  'FAIL cart/total.test.js',
  '--- FAIL: TestTotal (0.00s)',
  'test cart::total ... FAILED',
  '  1) Cart rounds tax',
  'not ok 7 - rounds tax',
  '======= FAILURES =======',
  'cart.c:41:7: error: expected expression',
  'cart.ts(41,7): error TS2322: Type mismatch',
  '  41:7  error  Missing semicolon  semi',
  'error[E0308]: mismatched types',
  'TypeError: total is not a function',
  'panic: index out of range',
  '##[error]Input required: token',
])('prefers %j to an earlier logged error', (line) => {
  expect(findFirstErrorLine(`[ERROR] connection reset, retrying\n${line}`)).toBe(2);
});

test('ignores the errors of a command that succeeded', () => {
  const lines = [
    '$ npm ci',
    'TypeError: optional build',
    '$ npm test',
    'fatal: no tests',
    'The command "npm test" exited with 1.',
  ];

  expect(findErrorLineNumbers(lines)).toEqual([4]);
});

test('ignores errors after the failed command', () => {
  const lines = [
    '##[group]Run make',
    'fatal: no target',
    '##[error]Process completed with exit code 2.',
    'FAIL upload',
  ];

  expect(findErrorLineNumbers(lines)).toEqual([2]);
});

test('falls back to the failed command’s last output', () => {
  const lines = [
    '$ ./check.sh',
    'The changelog has no entry',
    '-----',
    'ERROR: Job failed: exit code 1',
  ];

  expect(findErrorLineNumbers(lines)).toEqual([2]);
});

test('falls back to the exit line of a command that printed nothing', () => {
  expect(findErrorLineNumbers(['$ false', 'The command "false" exited with 1.'])).toEqual([2]);
});

test('lists every failure of the same kind', () => {
  expect(findErrorLineNumbers(['FAIL a', 'PASS b', 'FAIL c', 'npm ERR! failed'])).toEqual([1, 3]);
});

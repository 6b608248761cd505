import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { findFirstErrorLine } from './firstError.js';
import { parseLogLines } from './logLines.js';

test.each([
  [
    'redraws, CRLF and colors',
    '10%\r100%\n0 errors\r\n\x1b[31mERROR\x1b[0m: failed',
    ['100%', '0 errors', 'ERROR: failed'],
  ],
  ['an erased section marker', 'section_start:17:build\r\x1b[0K\nnpm ci', ['', 'npm ci']],
  ['a color reset after the last redraw', '100%\r\x1b[0m', ['100%']],
  ['a cursor move to the first column', '[1/2] Resolving\x1b[1G[2/2] Linking', ['[2/2] Linking']],
  ['a spinner drawn with backspaces', 'Wait |\b/\b-\bdone', ['Wait done']],
  ['a terminal hyperlink', '\x1b]8;;https://example.test\x07docs\x1b]8;;\x1b\\', ['docs']],
  ['a runner timestamp', '\ufeff2027-01-04T10:00:00.1234567Z   indented', ['  indented']],
  ['a final newline', 'one\n\n', ['one', '']],
])('cleans %s', (description, rawLogText, expectedLines) => {
  expect(parseLogLines(rawLogText)).toEqual(expectedLines);
});

test('truncates a long line without splitting an emoji', () => {
  expect(parseLogLines('🙂'.repeat(3000))).toEqual([`${'🙂'.repeat(1999)}…`]);
});

const logFragment = oneof(
  string({ unit: 'binary' }),
  constantFrom(
    '\n',
    '\r',
    '\b',
    '\x1b',
    '\x1b[',
    '\x1b]',
    '\x1b[31m',
    '\x1b[0K',
    '\ud83d',
    '$ ',
    'FAIL ',
    'error: ',
    '" exited with 1.',
  ),
);
const generatedLog = array(logFragment, { size: 'medium' }).map(
  (fragments) => `${fragments.join('')}.`,
);

test('a generated log keeps its line count', () => {
  assert(
    property(generatedLog, (rawLogText) => {
      expect(parseLogLines(rawLogText)).toHaveLength(rawLogText.split('\n').length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a generated log is left with no terminal code', () => {
  assert(
    property(generatedLog, (rawLogText) => {
      expect(parseLogLines(rawLogText).join('')).not.toMatch(/[\x1b\r\x08\p{Surrogate}]/u);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('the first error of a generated log is one of its lines, or null', () => {
  assert(
    property(generatedLog, (rawLogText) => {
      const lineNumbers = rawLogText.split('\n').map((line, index) => index + 1);
      expect([null, ...lineNumbers]).toContain(findFirstErrorLine(rawLogText));
    }),
    { seed: 3, numRuns: 500 },
  );
});

// A pattern that backtracks would exceed the test's timeout on these.
test.each([' ', 'a', '\r', '\b', '\x1b[', '\x1b]', '\x1b[0;', ': ', '1'])(
  'finds an error after %j repeated 500,000 times',
  (text) => {
    expect(findFirstErrorLine(`${text.repeat(500_000)}\nERROR: failed`)).toBe(2);
  },
);

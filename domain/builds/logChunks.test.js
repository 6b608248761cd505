import { getChunkRange, searchLogChunks, splitLogLine } from './logChunks.js';

test.each([
  [1, 0, 0],
  [1500, 1, 1],
  [1050, 0, 1],
  [1950, 1, 2],
  [2990, 2, 2],
])('line %i needs chunks %i to %i', (lineNumber, firstIndex, lastIndex) => {
  expect(getChunkRange({ chunkStartLines: [1, 1001, 2001] }, lineNumber)).toEqual({
    firstIndex,
    lastIndex,
  });
});

test('a line among very short chunks still needs only two', () => {
  expect(getChunkRange({ chunkStartLines: [1, 31, 61, 91, 121] }, 70)).toEqual({
    firstIndex: 1,
    lastIndex: 2,
  });
});

test('search ignores letter case and numbers lines from each chunk’s start', () => {
  const chunks = [
    { firstLineNumber: 1, text: 'ok\nTimeout' },
    { firstLineNumber: 901, text: 'TIMEOUT timeout\nok' },
  ];

  expect(searchLogChunks(chunks, 'timeOut')).toEqual({ matchCount: 2, lineNumbers: [2, 901] });
});

test('search counts more matches than it lists', () => {
  const { matchCount, lineNumbers } = searchLogChunks(
    [{ firstLineNumber: 1, text: 'ok\n'.repeat(6000) }],
    'ok',
  );

  expect([matchCount, lineNumbers.length]).toEqual([6000, 5000]);
});

test('highlighting takes pattern characters literally', () => {
  expect(splitLogLine('in C++ (x', 'c++ (')).toEqual([
    { text: 'in ', isMatch: false },
    { text: 'C++ (', isMatch: true },
    { text: 'x', isMatch: false },
  ]);
});

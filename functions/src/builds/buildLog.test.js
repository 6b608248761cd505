import { searchLogChunks } from '../../../domain/builds/logChunks.js';
import { buildLog } from './buildLog.js';

test('a search matches text that terminal codes split in the raw log', () => {
  const { chunks } = buildLog('10%\r100%\n0 errors\r\n\x1b[31mERROR\x1b[0m: failed');

  expect(searchLogChunks(chunks, 'ERROR: failed').lineNumbers).toEqual([3]);
});

test('a chunk holds at most 500 lines', () => {
  expect(buildLog('ok\n'.repeat(1001)).log.chunkStartLines).toEqual([1, 501, 1001]);
});

test('a chunk’s size is counted in UTF-8 bytes', () => {
  // A line takes 9,001 bytes, so 16 fit in 150,000.
  expect(buildLog(`${'服'.repeat(3000)}\n`.repeat(20)).log.chunkStartLines).toEqual([1, 17]);
});

test('a log of very many short lines keeps 2,000 chunks', () => {
  expect(buildLog('\n'.repeat(1_200_000)).chunks).toHaveLength(2000);
});

describe('a 24 MB log', () => {
  const lines = Array.from({ length: 24_000 }, () => '.'.repeat(999));
  Object.assign(lines, { 0: 'first line', 11_999: 'FAIL middle line', 23_999: 'last line' });
  const { log, chunks } = buildLog(lines.join('\n'));

  test('is stored within 20 MB', () => {
    expect(chunks.map((chunk) => chunk.text).join('\n').length).toBeLessThanOrEqual(20_971_520);
  });

  test('keeps its start, first error and end under their own line numbers', () => {
    expect(searchLogChunks(chunks, 'line').lineNumbers).toEqual([1, 12_000, 24_000]);
  });

  test('counts every line that it omits', () => {
    const storedLineCount = chunks.flatMap((chunk) => chunk.text.split('\n')).length;

    expect(storedLineCount + log.omittedLineCount).toBe(24_000);
  });
});

import { createHash, randomUUID } from 'node:crypto';
import { findErrorLineNumbers } from '../../../domain/builds/firstError.js';
import { parseLogLines } from '../../../domain/builds/logLines.js';
import { sumNumbers } from '../../../domain/collections.js';
import { truncateText } from '../../../domain/text.js';

const MAX_LOG_BYTES = 20 * 1024 * 1024;
const MAX_CHUNK_COUNT = 2000;
const MAX_CHUNK_LINES = 500;
const MAX_CHUNK_BYTES = 150_000;
const MAX_ERROR_TEXT_LENGTH = 200;

/** Returns the `{ startIndex, endIndex, byteCount }` of each chunk. `endIndex` is exclusive. */
function splitIntoRanges(lines) {
  const ranges = [];
  lines.forEach((line, index) => {
    const lineBytes = Buffer.byteLength(line) + 1;
    const range = ranges.at(-1);
    const hasCapacity =
      range &&
      index - range.startIndex < MAX_CHUNK_LINES &&
      range.byteCount + lineBytes <= MAX_CHUNK_BYTES;
    if (hasCapacity) {
      range.endIndex += 1;
      range.byteCount += lineBytes;
    } else {
      ranges.push({ startIndex: index, endIndex: index + 1, byteCount: lineBytes });
    }
  });
  return ranges;
}

/** Keeps the ranges nearest to the start, the first error and the end, up to the limits. */
function selectStoredRanges(ranges, errorLineNumber = 1) {
  const errorIndex = ranges.findIndex(({ endIndex }) => errorLineNumber <= endIndex);
  const getDistance = (index) =>
    Math.min(index, Math.abs(index - errorIndex), ranges.length - 1 - index);
  const indexesByPriority = [...ranges.keys()].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );

  const storedIndexes = new Set();
  let byteCount = 0;
  for (const index of indexesByPriority.slice(0, MAX_CHUNK_COUNT)) {
    byteCount += ranges[index].byteCount;
    if (byteCount > MAX_LOG_BYTES) break;
    storedIndexes.add(index);
  }
  return ranges.filter((range, index) => storedIndexes.has(index));
}

function formatErrorText(line = '') {
  return truncateText(line.replace('##[error]', '').trim(), MAX_ERROR_TEXT_LENGTH);
}

/** Cleans a non-empty raw log, and returns its `chunks` and the `log` field of its run. */
export function buildLog(rawLogText) {
  const lines = parseLogLines(rawLogText);
  const errorLineNumbers = findErrorLineNumbers(lines);
  const ranges = selectStoredRanges(splitIntoRanges(lines), errorLineNumbers[0]);

  const chunks = ranges.map(({ startIndex, endIndex }, index) => ({
    firstLineNumber: startIndex + 1,
    omittedLineCount: startIndex - (ranges[index - 1]?.endIndex ?? 0),
    text: lines.slice(startIndex, endIndex).join('\n'),
  }));
  const log = {
    id: randomUUID(),
    digest: createHash('sha256').update(rawLogText).digest('hex'),
    lineCount: lines.length,
    byteCount: sumNumbers(ranges.map((range) => range.byteCount)),
    omittedLineCount: sumNumbers(chunks.map((chunk) => chunk.omittedLineCount)),
    chunkStartLines: chunks.map((chunk) => chunk.firstLineNumber),
    errorLineNumbers,
    errorText: formatErrorText(lines[errorLineNumbers[0] - 1]),
  };
  return { log, chunks };
}

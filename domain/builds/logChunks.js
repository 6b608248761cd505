// A log is stored as chunks of `{ firstLineNumber, omittedLineCount, text }`, and is
// described by its run's `log` field. `omittedLineCount` counts the lines omitted directly before a chunk.
import { escapePattern } from '../patterns.js';

export const MAX_SEARCH_TEXT_LENGTH = 200;
const MAX_LISTED_MATCHES = 5000;
const CONTEXT_LINE_COUNT = 100;

function findChunkIndex({ chunkStartLines }, lineNumber) {
  return Math.max(
    chunkStartLines.findLastIndex((startLine) => startLine <= lineNumber),
    0,
  );
}

/** Returns the chunk of `lineNumber`, with its neighbor if the line is near an edge: two at most. */
export function getChunkRange(log, lineNumber) {
  const index = findChunkIndex(log, lineNumber);
  if (findChunkIndex(log, lineNumber - CONTEXT_LINE_COUNT) < index) {
    return { firstIndex: index - 1, lastIndex: index };
  }
  const hasNearbyEnd = findChunkIndex(log, lineNumber + CONTEXT_LINE_COUNT) > index;
  return { firstIndex: index, lastIndex: hasNearbyEnd ? index + 1 : index };
}

export function getFullChunkRange({ chunkStartLines }) {
  return { firstIndex: 0, lastIndex: chunkStartLines.length - 1 };
}

export function getChunkId(logId, index) {
  return `${logId}_${index}`;
}

/** Returns `{ lineNumber, text, omittedLineCount }` for each line of a chunk. */
export function listChunkLines(chunk) {
  return chunk.text.split('\n').map((text, index) => ({
    lineNumber: chunk.firstLineNumber + index,
    text,
    omittedLineCount: index === 0 ? chunk.omittedLineCount : 0,
  }));
}

/** Counts the lines that contain `searchText` in any letter case, and lists the first of them. */
export function searchLogChunks(chunks, searchText) {
  const searchTerm = searchText.toLowerCase();
  const hasMatch = ({ text }) => text.toLowerCase().includes(searchTerm);
  const lineNumbers = chunks.filter(hasMatch).flatMap((chunk) =>
    listChunkLines(chunk)
      .filter(hasMatch)
      .map((line) => line.lineNumber),
  );
  return { matchCount: lineNumbers.length, lineNumbers: lineNumbers.slice(0, MAX_LISTED_MATCHES) };
}

/** Returns `text` as `{ text, isMatch }` parts, for highlighting `searchText` in any letter case. */
export function splitLogLine(text, searchText) {
  if (!searchText) return [{ text, isMatch: false }];
  // A captured separator stays in the result, at the odd indexes.
  return text
    .split(new RegExp(`(${escapePattern(searchText)})`, 'i'))
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }));
}

import { truncateText } from '../text.js';

const MAX_QUOTED_LENGTH = 40;

/**
 * A problem that the preview shows, in the user's words. `fieldName` names the cell of a row that
 * is rejected. `optionName` names the parse option that a whole file needs.
 */
export class CsvError extends Error {
  constructor(userMessage, { fieldName, optionName } = {}) {
    super(userMessage);
    this.name = 'CsvError';
    this.fieldName = fieldName;
    this.optionName = optionName;
  }
}

export const FILE_TOO_LARGE_MESSAGE = 'A file can be at most 10 MB. Export it in parts.';

export function quoteCell(cell) {
  return `“${truncateText(cell, MAX_QUOTED_LENGTH)}”`;
}

/** Returns the result of `operation`, or an empty one that lists the CsvError that it threw. */
export function catchFileError(operation) {
  try {
    return operation();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const { message, optionName } = error;
    return { rows: [], warnings: [], errors: [{ message, optionName }] };
  }
}

import Papa from 'papaparse';
import { MAX_IMPORT_ROWS } from '../imports.js';
import { CsvError } from './problems.js';

// Includes blank rows, which spreadsheets can append by the thousand.
const MAX_ROW_NUMBER = 20 * MAX_IMPORT_ROWS;

// Pasted text can have a code fence or a rule on a line of its own.
const CONTENT_PATTERN = /[^\s`=_-]/;

export const TOO_MANY_ROWS_MESSAGE = 'A file can have at most 5,000 rows. Import it in parts.';

export function countFilledCells(cells) {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** Unifies line ends, and removes the space in `a, "b"`, after which a quotation mark is literal. */
function normalizeCsv(text) {
  return text.replace(/\r\n?/g, '\n').replace(/("[^"]*")|([,;|]) +(?=")/g, '$1$2');
}

/**
 * Returns the first `maxRowCount` rows that are not blank, as `{ rowNumber, cells, hasQuoteError }`.
 * `rowNumber` is the one that a spreadsheet shows.
 */
export function splitRows(text, { delimiter, maxRowCount }) {
  const rows = [];
  let rowNumber = 0;

  function addRow({ data: cells, errors }, parser) {
    rowNumber += 1;
    if (rowNumber > MAX_ROW_NUMBER) throw new CsvError(TOO_MANY_ROWS_MESSAGE);
    if (cells.some((cell) => CONTENT_PATTERN.test(cell))) {
      rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
    }
    if (rows.length === maxRowCount) parser.abort();
  }

  Papa.parse(normalizeCsv(text), { delimiter, newline: '\n', step: addRow });
  return rows;
}

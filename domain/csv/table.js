import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../imports.js';
import { isDateCell } from './dates.js';
import { unescapeFormula } from './formulaEscape.js';
import { CsvError, FILE_TOO_LARGE_MESSAGE } from './problems.js';
import { countFilledCells, splitRows, TOO_MANY_ROWS_MESSAGE } from './splitRows.js';

// A tie goes to the first. A comma comes last, because cells of the other dialects often hold commas.
const DELIMITERS = ['\t', ';', '|', ','];
const MAX_COLUMN_COUNT = 2000;
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 100_000;
// One known column name can be a title, such as `Summary`; two make a header.
const MIN_HEADER_FIELD_COUNT = 2;

function calculateMedianWidth(rows) {
  const widths = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return widths[Math.floor((widths.length - 1) / 2)];
}

/** Splits the start of `text` at `delimiter`, and rates how much the result looks like a table. */
function sampleDialect(text, delimiter, countFields) {
  const rows = splitRows(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    maxRowCount: SAMPLE_ROW_COUNT,
  });
  const headerIndex = rows.findIndex((row) => countFields(row) >= MIN_HEADER_FIELD_COUNT);
  return {
    delimiter,
    headerIndex: headerIndex >= 0 ? headerIndex : SAMPLE_ROW_COUNT,
    medianWidth: calculateMedianWidth(rows),
  };
}

// Papa Parse's own guess compares the first rows' widths, which title rows and decimal commas mislead.
function detectDelimiter(text, countFields) {
  const dialects = DELIMITERS.map((delimiter) => sampleDialect(text, delimiter, countFields));
  dialects.sort(
    (first, second) =>
      first.headerIndex - second.headerIndex || second.medianWidth - first.medianWidth,
  );
  return dialects[0].delimiter;
}

/** Returns the index of the header, or else of the first row that is too wide to be a title. */
function findTableStart(rows, countFields) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const widths = sampleRows.map(({ cells }) => countFilledCells(cells));
  const maxWidth = Math.max(...widths);
  const headerIndex = sampleRows.findIndex(
    (row) => countFields(row) >= Math.min(maxWidth, MIN_HEADER_FIELD_COUNT),
  );
  return headerIndex >= 0 ? headerIndex : widths.findIndex((width) => width > maxWidth / 2);
}

function isHeaderRow(cells, fieldCount) {
  if (fieldCount >= Math.min(cells.length, MIN_HEADER_FIELD_COUNT)) return true;
  return cells.length > 1 && !cells.some((cell) => isDateCell(cell) || /^\d+$/.test(cell));
}

/** Returns the index at which a further table starts, with its title, or -1. */
function findTableEnd(rows, countFields) {
  const namesFields = (row) => row !== undefined && countFields(row) >= MIN_HEADER_FIELD_COUNT;
  return rows.findIndex((row, index) => {
    const followsBlankRow = index > 0 && row.rowNumber > rows[index - 1].rowNumber + 1;
    if (!followsBlankRow) return false;
    return namesFields(countFilledCells(row.cells) === 1 ? rows[index + 1] : row);
  });
}

function readRows(text, countFields) {
  if (text.length > MAX_IMPORT_BYTES) throw new CsvError(FILE_TOO_LARGE_MESSAGE);
  if (text.includes('\0')) {
    throw new CsvError(
      'Milepost reads CSV files in UTF-8. Save this one as “CSV UTF-8” and choose it again.',
    );
  }
  const maxRowCount = MAX_IMPORT_ROWS + SAMPLE_ROW_COUNT + 1;
  const rows = splitRows(text, { delimiter: detectDelimiter(text, countFields), maxRowCount });
  if (rows.length === 0) throw new CsvError('This file is empty.');
  if (rows.length === maxRowCount) throw new CsvError(TOO_MANY_ROWS_MESSAGE);
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    throw new CsvError('A file can have at most 2,000 columns.');
  }
  return rows;
}

/**
 * Returns the first table of `text`, without title rows: `{ hasHeader, columnNames, rows,
 * maxCellCount, nextTableRowNumber }`. Throws a CsvError for an unreadable or oversized file.
 */
export function readTable(text, { matchColumns, hasHeader: hasHeaderOption }) {
  const countFields = ({ cells }) =>
    Object.keys(matchColumns(cells.map((cell) => cell.trim()))).length;
  const fileRows = readRows(text, countFields);
  const [firstRow, ...laterRows] = fileRows.slice(findTableStart(fileRows, countFields));
  const firstCells = firstRow.cells.map((cell) => cell.trim());
  const hasHeader = hasHeaderOption ?? isHeaderRow(firstCells, countFields(firstRow));

  const repeatsHeader = ({ cells }) => firstRow.cells.every((cell, index) => cell === cells[index]);
  const dataRows = hasHeader
    ? laterRows.filter((row) => !repeatsHeader(row))
    : [firstRow, ...laterRows];
  const endIndex = findTableEnd(dataRows, countFields);
  const rows = endIndex >= 0 ? dataRows.slice(0, endIndex) : dataRows;
  if (rows.length === 0) throw new CsvError('This file has a header but no rows.');
  if (rows.length > MAX_IMPORT_ROWS) throw new CsvError(TOO_MANY_ROWS_MESSAGE);

  return {
    hasHeader,
    columnNames: firstCells.map((cell, index) => (hasHeader && cell) || `Column ${index + 1}`),
    rows,
    // Some tools end every row but the header with a separator.
    maxCellCount: Math.max(firstCells.length, calculateMedianWidth(rows)),
    nextTableRowNumber: dataRows[endIndex]?.rowNumber,
  };
}

export function readCell(row, columnIndex) {
  return unescapeFormula((row.cells[columnIndex] ?? '').trim());
}

/** Returns each distinct cell of a column, apart from the empty one. */
export function listColumnValues(table, columnIndex) {
  return [...new Set(table.rows.map((row) => readCell(row, columnIndex)))].filter(Boolean);
}

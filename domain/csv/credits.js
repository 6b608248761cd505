import { createColumnMatcher } from './headers.js';
import { CsvError } from './problems.js';
import { readCell } from './table.js';

export const DEBIT_HEADERS =
  'debit, debits, debit amount, paid out, money out, outflow, withdrawal, withdrawals, withdrawal amount, soll, belastung';
const CREDIT_HEADERS =
  'credit, credits, credit amount, paid in, money in, inflow, deposit, deposits, deposit amount, haben, gutschrift';

const DEBIT_INDICATOR_PATTERN = /^(debit|dbit|dr|d|soll|s|af)\.?$/i;
const CREDIT_INDICATOR_PATTERN = /^(credit|crdt|cr|c|haben|h|bij)\.?$/i;

export const matchDebitAndCreditColumns = createColumnMatcher({
  debit: DEBIT_HEADERS,
  credit: CREDIT_HEADERS,
});

/** Tests for a cell such as `DR` or `Credit`, which gives the direction of an unsigned amount. */
export function isDirectionCell(cell) {
  return DEBIT_INDICATOR_PATTERN.test(cell) || CREDIT_INDICATOR_PATTERN.test(cell);
}

// A statement leaves the unused side of a row empty, or fills it with `0.00` or a dash.
function hasNonZeroDigit(cell = '') {
  return /[1-9]/.test(cell);
}

/** Returns the `rowNumber` of each row that `columns.credit` or `columns.direction` marks as a credit. */
export function findCreditRowNumbers(table, columns) {
  const isCreditRow = (row) =>
    hasNonZeroDigit(readCell(row, columns.credit)) ||
    CREDIT_INDICATOR_PATTERN.test(readCell(row, columns.direction));
  return new Set(table.rows.filter(isCreditRow).map(({ rowNumber }) => rowNumber));
}

/** Returns the name of the field in `cells` that holds the row's amount. */
export function selectAmountField(cells) {
  if (!hasNonZeroDigit(cells.credit)) return 'amountMinor';
  if (hasNonZeroDigit(cells.amountMinor)) {
    throw new CsvError('This row has both a debit and a credit.', { fieldName: 'credit' });
  }
  return 'credit';
}

import { formatMoney } from '../money.js';
import { spendType } from '../records/spend.js';
import { formatCount } from '../text.js';
import { amountSchema } from '../validation.js';
import {
  assertCurrency,
  detectDecimalSeparator,
  findCurrencyMarker,
  parseAmountCell,
} from './amounts.js';
import { isTotalLabel, parseBooleanCell, TOTAL_ROW_MESSAGE } from './cells.js';
import { convertRows } from './convertRows.js';
import { findCreditRowNumbers, selectAmountField } from './credits.js';
import { detectDateOrder, parseDateCell } from './dates.js';
import { catchFileError, CsvError, quoteCell } from './problems.js';
import { guessSpendColumns, listDateColumnWarnings, matchSpendColumns } from './spendColumns.js';
import { listColumnValues, readTable } from './table.js';

// Cloud bills have many rows of zero, which are valid in a file although they are not stored.
const rowSchema = spendType.schema.shape({ amountMinor: amountSchema });

function assertRequiredColumns(columns) {
  if (!Number.isInteger(columns.date)) {
    throw new CsvError('Which column holds the date?', { optionName: 'columns.date' });
  }
  if (!Number.isInteger(columns.amountMinor)) {
    throw new CsvError('Which column holds the amount?', { optionName: 'columns.amountMinor' });
  }
}

function detectFormat(table, columns, options) {
  const amountCells = [columns.amountMinor, columns.credit].flatMap((index) =>
    listColumnValues(table, index),
  );
  return {
    dateOrder: options.dateOrder ?? detectDateOrder(listColumnValues(table, columns.date)),
    decimalSeparator: options.decimalSeparator ?? detectDecimalSeparator(amountCells, options),
  };
}

function convertSpendRows(table, columns, options) {
  const headerCurrency = findCurrencyMarker(table.columnNames[columns.amountMinor]);

  function readFields(cells, addWarning, row) {
    const date = parseDateCell(cells.date, options.dateOrder);
    if (!date && row.cells.some(isTotalLabel)) {
      addWarning(null, TOTAL_ROW_MESSAGE);
      return null;
    }
    if (!date) {
      const message = cells.date
        ? `${quoteCell(cells.date)} isn’t a date like 2027-01-31.`
        : 'The date is empty.';
      throw new CsvError(message, { fieldName: 'date' });
    }
    if ([cells.category, cells.note].filter(Boolean).some(isTotalLabel)) {
      addWarning(null, 'This row looks like a total. It has a date, so it counts as spend.');
    }
    const amountField = selectAmountField(cells);
    assertCurrency(headerCurrency, 'amountMinor', options);
    assertCurrency(cells.currency, 'currency', options);
    return {
      date,
      amountMinor: parseAmountCell(cells[amountField], amountField, options),
      category: cells.category || undefined,
      note: cells.note,
      isOneTime: parseBooleanCell(cells.isOneTime),
    };
  }

  return convertRows(table, {
    columns,
    schema: rowSchema,
    context: { currentDate: options.currentDate },
    readFields,
    // Has no sign, so that a second import with the other `spendSign` corrects the first.
    getRowKey: ({ date, amountMinor, category = '', note }) =>
      `${date} ${Math.abs(amountMinor)} ${note || category}`,
  });
}

/** A bank statement writes spend as negative amounts. */
function detectSpendSign(rows) {
  const countRows = (sign) =>
    rows.filter(({ fields }) => Math.sign(fields.amountMinor) === sign).length;
  return countRows(-1) > countRows(1) ? 'negative' : 'positive';
}

/** Returns `row` with spend as a positive amount and a refund as a negative one. */
function normalizeAmountSign(row, { spendSign, isCredit }) {
  const { amountMinor: writtenMinor } = row.fields;
  const needsNegation = isCredit ? writtenMinor > 0 : spendSign === 'negative';
  // Subtracts from zero, because -0 is not a stored amount.
  return needsNegation ? { ...row, fields: { ...row.fields, amountMinor: 0 - writtenMinor } } : row;
}

function listCreditWarnings(creditCount, columnName) {
  if (creditCount === 0) return [];
  const message = formatCount(
    creditCount,
    'row is money coming in, and counts as a refund.',
    'rows are money coming in, and count as refunds.',
  );
  return [{ columnName, message }];
}

function convertSpendTable(table, columns, userOptions) {
  assertRequiredColumns(columns);
  const isMilepostExport = Number.isInteger(columns.recordId);
  const options = isMilepostExport
    ? { decimalSeparator: '.', spendSign: 'positive', ...userOptions }
    : userOptions;
  const format = detectFormat(table, columns, options);
  const result = convertSpendRows(table, columns, { ...options, ...format });

  const creditRowNumbers = findCreditRowNumbers(table, columns);
  const isCreditRow = ({ rowNumber }) => creditRowNumbers.has(rowNumber);
  const debitRows = result.rows.filter((row) => !isCreditRow(row));
  const spendSign = options.spendSign ?? detectSpendSign(debitRows);
  const rows = result.rows.map((row) =>
    normalizeAmountSign(row, { spendSign, isCredit: isCreditRow(row) }),
  );

  const creditColumnName = table.columnNames[columns.credit ?? columns.direction];
  const isDateColumnGuessed = options.columns?.date === undefined;
  const warnings = [
    ...(isDateColumnGuessed ? listDateColumnWarnings(table) : []),
    ...listCreditWarnings(rows.length - debitRows.length, creditColumnName),
    ...result.warnings,
  ];
  return { ...result, ...format, spendSign, rows, warnings };
}

function previewSpend(text, options) {
  const table = readTable(text, { matchColumns: matchSpendColumns, hasHeader: options.hasHeader });
  const columns = { ...guessSpendColumns(table), ...options.columns };
  return { table, columns, ...catchFileError(() => convertSpendTable(table, columns, options)) };
}

function omitZeroRows({ rows, warnings }, moneyOptions) {
  const nonZeroRows = rows.filter(({ fields }) => fields.amountMinor !== 0);
  if (nonZeroRows.length === rows.length) return { rows, warnings };
  const rowCountText = formatCount(rows.length - nonZeroRows.length, 'row');
  const message = `Left out: ${rowCountText} where the amount rounds to ${formatMoney(0, moneyOptions)}.`;
  return { rows: nonZeroRows, warnings: [{ message }, ...warnings] };
}

/**
 * Reads a statement, a cloud bill or a spreadsheet. Returns `entries`, the result of convertRows,
 * the `table`, and the `columns`, `dateOrder`, `decimalSeparator` and `spendSign` in use. Options of
 * those names, and `hasHeader`, override the guesses. Dates after `currentDate` are rejected.
 *
 * `entries` are all the rows that were read. `rows` are those to store, without amounts of zero.
 */
export function parseSpendCsv(text, options) {
  const preview = catchFileError(() => previewSpend(text, options));
  const entries = preview.rows.map(({ fields }) => fields);
  return { ...preview, ...omitZeroRows(preview, options), entries };
}

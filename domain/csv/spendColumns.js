import { findCurrencyMarker, isAmountCell } from './amounts.js';
import { isBlankCell, isTotalLabel } from './cells.js';
import { DEBIT_HEADERS, isDirectionCell, matchDebitAndCreditColumns } from './credits.js';
import { isDateCell } from './dates.js';
import { RECORD_ID_HEADER } from './exportCsv.js';
import { createColumnMatcher } from './headers.js';
import { quoteCell } from './problems.js';
import { readCell } from './table.js';

const SAMPLE_ROW_COUNT = 30;
// Under such a header, `Credit` is a kind of card and not a refund.
const PAYMENT_METHOD_HEADER_PATTERN = /account|card|method|paid|payment/i;

const matchHeaders = createColumnMatcher({
  date: 'date, transaction date, payment date, date paid, invoice date, expense date, booking date, posting date, charge period start, usage date, usage start date, datum, buchungstag, buchungsdatum, fecha',
  amountMinor: `amount, billed cost, total costs, total cost, total amount, total, net amount, cost, spend, ${DEBIT_HEADERS}, value, price, betrag, montant, importe`,
  currency: 'currency, currency code, billing currency, währung, devise, moneda',
  category:
    'category, expense type, expense category, service category, service, kategorie, catégorie, categoría',
  note: 'note, notes, description, charge description, memo, details, supplier, vendor, merchant, payee, item, beschreibung, verwendungszweck, libellé, concepto',
  isOneTime: 'one-time',
  recordId: RECORD_ID_HEADER,
});

/** Reads `Amount EUR` and `Amount in €` as `Amount`. */
function removeCurrency(header) {
  const marker = findCurrencyMarker(header);
  return marker ? header.replace(marker, '').replace(/ in $/i, '') : header;
}

export function matchSpendColumns(headers) {
  return matchHeaders(headers.map(removeCurrency));
}

/** Returns the index of each column in which most of the filled cells satisfy `isMatch`. */
function findColumnsByContent({ columnNames, rows }, isMatch) {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => !cells.some(isTotalLabel));
  return [...columnNames.keys()].filter((index) => {
    const cells = sampleRows
      .map((row) => readCell(row, index))
      .filter((cell) => !isBlankCell(cell));
    return cells.filter(isMatch).length > cells.length / 2;
  });
}

function findOnlyAmountColumn(table) {
  const indexes = findColumnsByContent(table, (cell) => isAmountCell(cell) && !isDateCell(cell));
  return indexes.length === 1 ? indexes[0] : undefined;
}

function findDirectionColumn(table) {
  return findColumnsByContent(table, isDirectionCell).find(
    (index) => !PAYMENT_METHOD_HEADER_PATTERN.test(table.columnNames[index]),
  );
}

function isCurrencyCell(cell) {
  return findCurrencyMarker(cell) === cell;
}

function isTextCell(cell) {
  return ![isDateCell, isAmountCell, isCurrencyCell, isDirectionCell].some((isMatch) =>
    isMatch(cell),
  );
}

/** A statement marks a credit by a second amount column, or by a direction next to the amount. */
function guessCreditColumns(table) {
  const { debit, credit } = matchDebitAndCreditColumns(table.columnNames.map(removeCurrency));
  const hasSeparateColumns = debit !== undefined && credit !== undefined && debit !== credit;
  return hasSeparateColumns
    ? { amountMinor: debit, credit }
    : { direction: findDirectionColumn(table) };
}

/** Guesses from the header, and from the cells where the header does not tell. */
export function guessSpendColumns(table) {
  const columns = { ...matchSpendColumns(table.columnNames), ...guessCreditColumns(table) };
  columns.date ??= findColumnsByContent(table, isDateCell)[0];
  columns.amountMinor ??= findOnlyAmountColumn(table);
  if (!table.hasHeader) {
    columns.currency = findColumnsByContent(table, isCurrencyCell)[0];
    columns.note = findColumnsByContent(table, isTextCell)[0];
  }
  // AWS Cost Explorer lists dates under the header `Service`.
  if (columns.category === columns.date) delete columns.category;
  return columns;
}

/** Returns a warning if guessSpendColumns chose among several date columns by position alone. */
export function listDateColumnWarnings(table) {
  if (matchSpendColumns(table.columnNames).date !== undefined) return [];
  const [columnName, otherColumnName] = findColumnsByContent(table, isDateCell).map(
    (index) => table.columnNames[index],
  );
  if (!otherColumnName) return [];
  const message = `The date comes from this column, but ${quoteCell(otherColumnName)} also holds dates. You can change it under Mapping.`;
  return [{ columnName, message }];
}

import { findCurrencyMarker, isAmountCell } from './amounts.js';
import { isTotalLabel } from './cells.js';
import { isDateCell } from './dates.js';
import { RECORD_ID_HEADER } from './exportCsv.js';
import { createColumnMatcher } from './headers.js';
import { readCell } from './table.js';

const SAMPLE_ROW_COUNT = 30;

const matchHeaders = createColumnMatcher({
  date: 'date, transaction date, payment date, date paid, invoice date, expense date, booking date, posting date, charge period start, usage date, usage start date, datum, buchungstag, buchungsdatum, fecha',
  amountMinor:
    'amount, billed cost, total costs, total cost, total amount, total, net amount, cost, spend, debit, paid out, value, price, betrag, montant, importe',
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

/** Returns the index of each column in which most cells satisfy `isMatch`. */
function findColumnsByContent({ columnNames, rows }, isMatch) {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => !cells.some(isTotalLabel));
  return [...columnNames.keys()].filter(
    (index) =>
      sampleRows.filter((row) => isMatch(readCell(row, index))).length > sampleRows.length / 2,
  );
}

function findOnlyAmountColumn(table) {
  const indexes = findColumnsByContent(table, (cell) => isAmountCell(cell) && !isDateCell(cell));
  return indexes.length === 1 ? indexes[0] : undefined;
}

function isCurrencyCell(cell) {
  return findCurrencyMarker(cell) === cell;
}

function isTextCell(cell) {
  return (
    cell !== '' && ![isDateCell, isAmountCell, isCurrencyCell].some((isMatch) => isMatch(cell))
  );
}

/** Guesses from the header, and from the cells where the header does not tell. */
export function guessSpendColumns(table) {
  const columns = matchSpendColumns(table.columnNames);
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

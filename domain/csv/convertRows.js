import { ValidationError } from 'yup';
import { formatCount, truncateText } from '../text.js';
import { idSchema } from '../validation.js';
import { CsvError } from './problems.js';
import { countFilledCells } from './splitRows.js';
import { readCell } from './table.js';

const MAX_KEY_LENGTH = 900;
const REPLACEMENT_CHARACTER = '\uFFFD';

function assertWellFormed(row, { columnNames, maxCellCount }) {
  if (row.hasQuoteError) {
    throw new CsvError('A quotation mark is out of place, which can also hide the rows below.');
  }
  if (
    row.cells.length > maxCellCount ||
    countFilledCells(row.cells.slice(columnNames.length)) > 0
  ) {
    throw new CsvError(
      'This row has more cells than the table has columns. A cell that holds the separator needs quotation marks.',
    );
  }
}

/** Returns `validateField(fieldName, value, addWarning)`, which shortens text that is too long. */
function createFieldValidator(schema, context) {
  const validValuesByField = Object.fromEntries(
    Object.keys(schema.fields).map((fieldName) => [fieldName, new Set()]),
  );

  return function validateField(fieldName, value, addWarning) {
    if (typeof value === 'string' && value.includes(REPLACEMENT_CHARACTER)) {
      addWarning(fieldName, 'A character can’t be read. To keep it, save the file as “CSV UTF-8”.');
    }
    // Most columns repeat a few values, and validation is the slowest step of a preview.
    if (validValuesByField[fieldName].has(value)) return value;
    try {
      schema.fields[fieldName].validateSync(value, { context });
      validValuesByField[fieldName].add(value);
      return value;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const isLongText = error.type === 'max' && typeof value === 'string';
      if (!isLongText) throw new CsvError(error.message, { fieldName });
      addWarning(fieldName, `Shortened to ${formatCount(error.params.max, 'character')}.`);
      return validateField(fieldName, truncateText(value, error.params.max), () => {});
    }
  };
}

/** Returns `identifyRow(key, recordId)`. Rows that share a key stay apart, numbered in file order. */
function createRowIdentifier() {
  const countsByKey = new Map();
  const usedRecordIds = new Set();

  return function identifyRow(fullKey, recordId) {
    const key = truncateText(fullKey, MAX_KEY_LENGTH);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    // A row that was copied in a spreadsheet repeats its original's id, and is a new record.
    const hasOwnId = recordId && !usedRecordIds.has(recordId) && idSchema.isValidSync(recordId);
    usedRecordIds.add(recordId);
    return { recordId: hasOwnId ? recordId : null, sourceKey: `${countsByKey.get(key)} ${key}` };
  };
}

/**
 * Converts a table to `rows` of `{ rowNumber, recordId, sourceKey, fields }`. A row in `errors` is
 * rejected; `warnings` tell what else differs from the file. Both are `{ rowNumber, columnName, message }`.
 *
 * `readFields(cells, addWarning, row)` gets the cells of the mapped `columns` by field name. It returns
 * the record's fields, returns null to skip the row, or throws a CsvError.
 */
export function convertRows(table, { columns, schema, context, readFields, getRowKey }) {
  const mappedColumns = Object.entries(columns).filter(([, index]) => Number.isInteger(index));
  const validateField = createFieldValidator(schema, context);
  const identifyRow = createRowIdentifier();
  const result = { rows: [], errors: [], warnings: [] };

  function describeProblem({ rowNumber }, fieldName, message) {
    return { rowNumber, columnName: table.columnNames[columns[fieldName]], message };
  }

  function convertRow(row) {
    const addWarning = (fieldName, message) =>
      result.warnings.push(describeProblem(row, fieldName, message));
    assertWellFormed(row, table);
    const cells = Object.fromEntries(
      mappedColumns.map(([fieldName, index]) => [fieldName, readCell(row, index)]),
    );
    const uncheckedFields = readFields(cells, addWarning, row);
    if (!uncheckedFields) return;

    const fields = Object.fromEntries(
      Object.entries(uncheckedFields)
        .filter(([, value]) => value !== undefined)
        .map(([fieldName, value]) => [fieldName, validateField(fieldName, value, addWarning)]),
    );
    const identity = identifyRow(getRowKey(fields, cells), cells.recordId);
    result.rows.push({ rowNumber: row.rowNumber, ...identity, fields });
  }

  for (const row of table.rows) {
    try {
      convertRow(row);
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      result.errors.push(describeProblem(row, error.fieldName, error.message));
    }
  }
  if (table.nextTableRowNumber) {
    result.warnings.push({
      rowNumber: table.nextTableRowNumber,
      message: 'Another table starts here. Only the first one is imported.',
    });
  }
  return result;
}

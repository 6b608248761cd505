import { backlogItemType } from '../records/backlogItem.js';
import { createAssigneeGuesser, guessStatus } from './backlogValues.js';
import { isBlankCell, isTotalLabel, parseBooleanCell, TOTAL_ROW_MESSAGE } from './cells.js';
import { convertRows } from './convertRows.js';
import { RECORD_ID_HEADER } from './exportCsv.js';
import { createColumnMatcher } from './headers.js';
import { catchFileError, CsvError, quoteCell } from './problems.js';
import { listColumnValues, readTable } from './table.js';

/** In the `statuses` option, leaves out the rows that have a status name. */
export const SKIPPED_STATUS = 'skipped';

const POINTS_PATTERN = /^(-?\d{1,9}(?:[.,]\d{1,2})?(?:e\+\d\d)?)\s?(?:points?|pts?|sp)?$/i;

const matchColumns = createColumnMatcher({
  title:
    'title, summary, card name, task name, name, story, user story, task, item, subject, résumé, titre, zusammenfassung, titel, aufgabe, resumen, título',
  description: 'description, card description, notes, body, details, beschreibung, descripción',
  points: 'story points, story point estimate, points, pts, sp, estimate, effort, weight, punkte',
  status:
    'status, state, current state, list name, list, section/column, stage, état, statut, estado',
  assigneeId:
    'assignee, assignees, assigned to, owner, owned by, members, personne assignée, zugewiesene person, persona asignada',
  isBlocked: 'blocked',
  completedAt: 'completed at',
  key: 'issue key, key, id, task id, card id, work item id, issue id, url, clé de ticket, vorgangsschlüssel, clave de incidencia',
  recordId: RECORD_ID_HEADER,
});

function guessColumns(table) {
  const { key, ...columns } = matchColumns(table.columnNames);
  // Row numbers recur in other files, and a spreadsheet rounds a long id to `7.18656E+14`.
  const hasUsableKeys = listColumnValues(table, key).every((cell) => !/^1$|\dE\+\d/i.test(cell));
  return hasUsableKeys ? { ...columns, key } : columns;
}

function readPoints(cell, addWarning) {
  if (cell === undefined) return undefined;
  if (isBlankCell(cell)) return 0;
  const points = Number(POINTS_PATTERN.exec(cell.normalize('NFKC'))?.[1].replace(',', '.'));
  if (Number.isNaN(points)) {
    throw new CsvError(`${quoteCell(cell)} isn’t a number of points.`, { fieldName: 'points' });
  }
  if (!Number.isInteger(points)) addWarning('points', `${quoteCell(cell)} is rounded up.`);
  return Math.ceil(points);
}

/** Maps each distinct cell of a column to the user's choice for it, or else to a guess. */
function mapColumnValues(values, choices = {}, guessValue) {
  return new Map(
    values.map((value) => [
      value,
      Object.hasOwn(choices, value) ? choices[value] : guessValue(value),
    ]),
  );
}

function convertBacklogRows(table, { columns, statuses, assignees }) {
  if (!Number.isInteger(columns.title)) {
    throw new CsvError('Which column holds the title?', { optionName: 'columns.title' });
  }

  function readStatus({ status, completedAt }, addWarning) {
    if (completedAt && !isBlankCell(completedAt)) return 'done';
    if (status === undefined && completedAt === undefined) return undefined;
    if (status && !statuses.get(status)) {
      addWarning('status', `${quoteCell(status)} counts as To do until you map it.`);
    }
    return statuses.get(status) ?? 'todo';
  }

  function readFields(cells, addWarning, row) {
    if (!cells.status && (cells.title ? isTotalLabel(cells.title) : row.cells.some(isTotalLabel))) {
      addWarning(null, TOTAL_ROW_MESSAGE);
      return null;
    }
    const status = readStatus(cells, addWarning);
    if (status === SKIPPED_STATUS) return null;
    if (!cells.title) throw new CsvError('The title is empty.', { fieldName: 'title' });
    return {
      title: cells.title,
      description: cells.description,
      points: readPoints(cells.points, addWarning),
      status,
      assigneeId: cells.assigneeId === '' ? null : assignees.get(cells.assigneeId),
      isBlocked: parseBooleanCell(cells.isBlocked),
    };
  }

  return convertRows(table, {
    columns,
    schema: backlogItemType.schema,
    readFields,
    getRowKey: ({ title }, { key }) => (key ? `key ${key}` : `title ${title}`),
  });
}

function previewBacklog(text, options) {
  const table = readTable(text, { matchColumns, hasHeader: options.hasHeader });
  const columns = { ...guessColumns(table), ...options.columns };
  const statuses = mapColumnValues(
    listColumnValues(table, columns.status),
    options.statuses,
    guessStatus,
  );
  const assignees = mapColumnValues(
    listColumnValues(table, columns.assigneeId),
    options.assignees,
    createAssigneeGuesser(options.members ?? []),
  );
  const mapping = { columns, statuses, assignees };
  return { table, ...mapping, ...catchFileError(() => convertBacklogRows(table, mapping)) };
}

/**
 * Reads another tool's export, or a spreadsheet. Returns `items`, the result of convertRows, the
 * `table`, and the `columns`, `statuses` and `assignees` in use. Options of those names, and
 * `hasHeader`, override the guesses; `members` are the people whom assignees can match.
 *
 * `rows` hold only the fields that the file has, so that a second import clears nothing else.
 */
export function parseBacklogCsv(text, options = {}) {
  const preview = catchFileError(() => previewBacklog(text, options));
  const items = preview.rows.map(({ fields }) => ({ points: 0, status: 'todo', ...fields }));
  return { ...preview, items };
}

import Papa from 'papaparse';
import { formatPlainMoney } from '../money.js';
import { formatItemKey } from '../project.js';
import { FORMULA_PATTERN } from './formulaEscape.js';

/** An import that finds this column updates the records that it names. */
export const RECORD_ID_HEADER = 'Milepost ID';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const STATUS_LABELS = { todo: 'To do', doing: 'Doing', done: 'Done' };

function formatBoolean(value) {
  return value ? 'Yes' : 'No';
}

function formatCsv(records, gettersByHeader) {
  const getters = Object.values(gettersByHeader);
  const rows = records.map((record) => getters.map((getCell) => getCell(record)));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([Object.keys(gettersByHeader), ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}

export function formatBacklogCsv(items, { project, members, sprints }) {
  const namesByUserId = new Map(members.map((member) => [member.userId, member.displayName]));
  const namesBySprintId = new Map(sprints.map((sprint) => [sprint.id, sprint.name]));
  return formatCsv(items, {
    Key: (item) => formatItemKey(project, item),
    Title: (item) => item.title,
    Status: (item) => STATUS_LABELS[item.status],
    Points: (item) => item.points,
    Assignee: (item) => namesByUserId.get(item.assigneeId),
    Sprint: (item) => namesBySprintId.get(item.sprintId),
    Blocked: (item) => formatBoolean(item.isBlocked),
    Description: (item) => item.description,
    [RECORD_ID_HEADER]: (item) => item.id,
  });
}

export function formatSpendCsv(entries, { currency }) {
  return formatCsv(entries, {
    Date: (entry) => entry.date,
    Amount: (entry) => formatPlainMoney(entry.amountMinor, currency),
    Currency: () => currency,
    Category: (entry) => entry.category,
    Note: (entry) => entry.note,
    'One-time': (entry) => formatBoolean(entry.isOneTime),
    [RECORD_ID_HEADER]: (entry) => entry.id,
  });
}

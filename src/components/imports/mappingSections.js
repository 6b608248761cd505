import { SKIPPED_STATUS } from '../../../domain/csv/backlogCsv.js';
import { readCell } from '../../../domain/csv/table.js';
import { ITEM_STATUS_DETAILS } from '../../config/backlog.js';
import { listOptions } from '../../utils/options.js';

const STATUS_OPTIONS = [
  ...listOptions(ITEM_STATUS_DETAILS),
  { value: SKIPPED_STATUS, label: 'Leave out' },
];

const FORMAT_SETTINGS = {
  hasHeader: {
    title: 'First row',
    options: [
      { value: true, label: 'Column names' },
      { value: false, label: 'Data' },
    ],
  },
  dateOrder: {
    title: 'Dates',
    options: [
      { value: 'dayFirst', label: 'Day first', description: '01/02 is February 1' },
      { value: 'monthFirst', label: 'Month first', description: '01/02 is January 2' },
    ],
  },
  decimalSeparator: {
    title: 'Decimal mark',
    options: [
      { value: '.', label: 'Point', description: '1,234.50' },
      { value: ',', label: 'Comma', description: '1.234,50' },
    ],
  },
  spendSign: {
    title: 'Spend is written as',
    options: [
      { value: 'positive', label: 'Positive', description: 'Negative amounts are refunds' },
      { value: 'negative', label: 'Negative', description: 'Positive amounts are refunds' },
    ],
  },
};

function listColumnSettings({ table, columns }, columnLabels) {
  const options = [
    { value: null, label: 'None' },
    ...table.columnNames.map((label, index) => {
      const exampleRow = table.rows.find((row) => readCell(row, index));
      return { value: index, label, description: exampleRow && readCell(exampleRow, index) };
    }),
  ];
  return Object.entries(columnLabels).map(([key, title]) => ({
    path: ['columns', key],
    title,
    options,
    value: columns[key] ?? null,
  }));
}

function listValueSettings(optionName, mappedValues = [], settingProps) {
  return [...mappedValues].map(([cell, value]) => ({
    path: [optionName, cell],
    title: cell,
    value,
    ...settingProps,
  }));
}

/** Lists the format options that the file uses or needs. */
function listFormatSettings(preview) {
  const values = { ...preview, hasHeader: preview.table.hasHeader };
  return Object.entries(FORMAT_SETTINGS)
    .filter(([name]) => values[name] !== undefined || preview.errors[0]?.optionName === name)
    .map(([name, setting]) => ({ ...setting, path: [name], value: values[name] }));
}

/**
 * Returns CardList sections of the guesses that the user can correct. A setting's `path` locates it
 * in the parse options, and its `id` equals the `optionName` of an error that asks for it.
 */
export function listMappingSections(preview, { columnLabels, members }) {
  const statusSettings = listValueSettings('statuses', preview.statuses, {
    options: STATUS_OPTIONS,
    unmatchedHint: 'Not recognized, so it’s To do',
  });
  const assigneeSettings = listValueSettings('assignees', preview.assignees, {
    options: [
      { value: null, label: 'Unassigned' },
      ...members.map(({ userId, displayName, email }) => ({
        value: userId,
        label: displayName,
        description: email,
      })),
    ],
    unmatchedHint: 'No member matches',
  });

  return [
    ['Columns', listColumnSettings(preview, columnLabels)],
    ['Statuses', statusSettings],
    ['Assignees', assigneeSettings],
    ['Format', listFormatSettings(preview)],
  ].map(([title, settings]) => ({
    key: title,
    title,
    items: settings.map((setting) => ({ ...setting, id: setting.path.join('.') })),
  }));
}

/** Returns `parseOptions` with `value` at the setting's path. */
export function applySetting(parseOptions, { path: [optionName, key] }, value) {
  const option = key === undefined ? value : { ...parseOptions[optionName], [key]: value };
  return { ...parseOptions, [optionName]: option };
}

import { sumNumbers } from '../../domain/collections.js';
import { parseBacklogCsv } from '../../domain/csv/backlogCsv.js';
import { parseSpendCsv } from '../../domain/csv/spendCsv.js';
import { DEFAULT_SPEND_CATEGORY } from '../../domain/imports.js';
import { formatMoney } from '../../domain/money.js';
import { formatCount } from '../../domain/text.js';
import { formatFullDate } from '../utils/dateFormat.js';
import { ITEM_STATUS_DETAILS } from './backlog.js';

function sumField(rows, fieldName) {
  return sumNumbers(rows.map(({ fields }) => fields[fieldName] ?? 0));
}

export const BACKLOG_IMPORTER = {
  collectionName: 'backlogItems',
  parseCsv: parseBacklogCsv,
  title: 'Import backlog',
  icon: 'list-outline',
  heading: 'Bring your backlog in',
  introduction:
    'Use a CSV export from Jira, Linear, GitHub Projects, Trello, Asana or Azure DevOps, or any spreadsheet.',
  example: 'Title, Points, Status\nSaved cards, 8, In progress',
  recordNouns: ['item', 'items'],
  destination: { routeName: 'Backlog', label: 'View backlog' },
  columnLabels: {
    title: 'Title',
    points: 'Points',
    status: 'Status',
    assigneeId: 'Assignee',
    description: 'Description',
    key: 'Unique key',
    isBlocked: 'Blocked',
    completedAt: 'Completed on',
  },
  describeTotal: (rows) => formatCount(sumField(rows, 'points'), 'point'),
  describeRecord: ({ title, status = 'todo', points, assigneeId }, { getMember }) => ({
    title,
    details: [ITEM_STATUS_DETAILS[status].label, assigneeId && getMember(assigneeId).displayName],
    figure: points ? formatCount(points, 'point') : '',
  }),
};

export const SPEND_IMPORTER = {
  collectionName: 'spend',
  parseCsv: parseSpendCsv,
  title: 'Import spend',
  icon: 'wallet-outline',
  heading: 'Bring your spend in',
  introduction:
    'Use a CSV export from your bank, your accounts or your cloud bill. Each row needs a date and an amount.',
  example: 'Date, Amount, Category\n2027-01-06, 3120.40, Hosting',
  recordNouns: ['entry', 'entries'],
  destination: { routeName: 'Budget', label: 'View budget' },
  columnLabels: {
    date: 'Date',
    amountMinor: 'Amount',
    category: 'Category',
    note: 'Note',
    currency: 'Currency',
    isOneTime: 'One-time',
    credit: 'Credit amount',
    direction: 'Debit or credit',
  },
  describeTotal: (rows, moneyOptions) => formatMoney(sumField(rows, 'amountMinor'), moneyOptions),
  describeRecord: ({ date, amountMinor, category, note }, { moneyOptions }) => ({
    title: category ?? DEFAULT_SPEND_CATEGORY,
    details: [formatFullDate(date), note],
    figure: formatMoney(amountMinor, moneyOptions),
  }),
};

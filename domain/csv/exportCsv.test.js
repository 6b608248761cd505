import fc from 'fast-check';
import { parseBacklogCsv } from './backlogCsv.js';
import { formatBacklogCsv, formatSpendCsv } from './exportCsv.js';
import { parseSpendCsv } from './spendCsv.js';

const MEMBERS = [{ userId: 'zoe', displayName: 'Test, Zoé' }];
const BACKLOG_OPTIONS = {
  project: { keyPrefix: 'CHK' },
  members: MEMBERS,
  sprints: [{ id: 'sprint', name: 'Sprint 1' }],
};
const ITEM = {
  id: 'item',
  number: 7,
  title: 'Refunds',
  status: 'todo',
  points: 3,
  description: '',
};

function defineText(minLength) {
  const unit = fc.constantFrom(...'aé5 ,;|\t\n"\'=+-@服', '🚀', 'Total', 'Title', 'NULL');
  return fc
    .string({ unit, minLength })
    .map((text) => text.trim())
    .filter((text) => text.length >= minLength);
}

function assignIds(records) {
  return records.map((fields, index) => ({ ...fields, id: `id-${index}`, number: index + 1 }));
}

function listExpectedRows(records) {
  return records.map((fields, index) => ({ recordId: `id-${index}`, fields }));
}

test('writes an item with its key, assignee and sprint', () => {
  const text = formatBacklogCsv(
    [{ ...ITEM, assigneeId: 'zoe', sprintId: 'sprint' }],
    BACKLOG_OPTIONS,
  );

  expect(text.split('\r\n')).toEqual([
    '\uFEFFKey,Title,Status,Points,Assignee,Sprint,Blocked,Description,Milepost ID',
    'CHK-7,Refunds,To do,3,"Test, Zoé",Sprint 1,No,,item',
  ]);
});

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '=A1\nsecond line'])(
  'keeps the title %j as text',
  (title) => {
    expect(formatBacklogCsv([{ ...ITEM, title }], BACKLOG_OPTIONS)).toContain(`,"'${title}",`);
  },
);

test('writes a refund as a number that a spreadsheet can add up', () => {
  const entry = {
    id: 'entry',
    date: '2027-01-05',
    amountMinor: -1250,
    category: 'Hosting',
    note: '',
  };

  expect(formatSpendCsv([entry], { currency: 'USD' })).toContain('2027-01-05,-12.50,USD');
});

test('any exported backlog imports back unchanged', () => {
  const item = fc.record({
    title: defineText(1),
    description: defineText(0),
    points: fc.integer({ min: 0, max: 100 }),
    status: fc.constantFrom('todo', 'doing', 'done'),
    assigneeId: fc.constantFrom('zoe', null),
    isBlocked: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(item, { minLength: 1 }), (items) => {
      const text = formatBacklogCsv(assignIds(items), BACKLOG_OPTIONS);

      expect(parseBacklogCsv(text, { members: MEMBERS }).rows).toMatchObject(
        listExpectedRows(items),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('any exported spend imports back unchanged, in any locale', () => {
  const entry = fc.record({
    date: fc.constantFrom('2026-01-02', '2024-02-29'),
    amountMinor: fc.integer({ min: -400_000_000_000, max: 400_000_000_000 }).filter(Boolean),
    category: defineText(1),
    note: defineText(0),
    isOneTime: fc.boolean(),
  });
  const moneyOptions = fc.record({
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    locale: fc.constantFrom('en-US', 'de-DE'),
  });

  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), moneyOptions, (entries, options) => {
      const text = formatSpendCsv(assignIds(entries), options);

      expect(parseSpendCsv(text, options).rows).toMatchObject(listExpectedRows(entries));
    }),
    { seed: 7, numRuns: 300 },
  );
});

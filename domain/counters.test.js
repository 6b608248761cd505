import fc from 'fast-check';
import { sumNumbers } from './collections.js';
import { addCounters, calculateParentDeltas, calculateSummaryDeltas } from './counters.js';
import { backlogItemType } from './records/backlogItem.js';
import { spendType } from './records/spend.js';
import { createEmptySummary, getRecordCount } from './summary.js';

const item = { title: 'Cards', points: 8, status: 'todo', sprintId: 'sprint' };

describe('addCounters', () => {
  test('adds through nested maps and keeps other fields', () => {
    const base = { name: 'Sprint 1', totalPoints: 5, itemCounts: { todo: 1 } };

    expect(addCounters(base, { totalPoints: 3, itemCounts: { done: 1 } })).toEqual({
      name: 'Sprint 1',
      totalPoints: 8,
      itemCounts: { todo: 1, done: 1 },
    });
  });

  test('subtracts with a factor of -1', () => {
    expect(addCounters({ totalPoints: 5 }, { totalPoints: 3 }, -1)).toEqual({ totalPoints: 2 });
  });

  test('a key of Object.prototype starts from zero', () => {
    expect(addCounters({}, { constructor: 3 }).constructor).toBe(3);
  });
});

describe('calculateSummaryDeltas', () => {
  test('a created record adds its counters and one to the record count', () => {
    expect(calculateSummaryDeltas(backlogItemType, { before: null, after: item })).toEqual({
      recordCounts: { backlogItems: 1 },
      totalPoints: 8,
      itemCounts: { todo: 1 },
    });
  });

  test('an edit of an uncounted field has no deltas', () => {
    const change = { before: item, after: { ...item, title: 'Wallets' } };

    expect(calculateSummaryDeltas(backlogItemType, change)).toEqual({});
  });

  test('after any edits of spend, the summary equals a recount', () => {
    const entryArbitrary = fc.record({
      date: fc.constantFrom('2027-01-31', '2027-02-01'),
      amountMinor: fc.integer(),
      category: fc.constantFrom('Hosting', 'Travel'),
      isOneTime: fc.boolean(),
    });
    const editsArbitrary = fc.array(
      fc.record({ index: fc.nat(3), after: fc.option(entryArbitrary) }),
    );

    const property = fc.property(editsArbitrary, (edits) => {
      const entriesByIndex = [];
      let summary = createEmptySummary();
      for (const { index, after } of edits) {
        summary = addCounters(
          summary,
          calculateSummaryDeltas(spendType, { before: entriesByIndex[index], after }),
        );
        entriesByIndex[index] = after;
      }

      const entries = entriesByIndex.filter(Boolean);
      const sumAmounts = (isIncluded) =>
        sumNumbers(entries.filter(isIncluded).map((entry) => entry.amountMinor));
      expect(getRecordCount(summary, 'spend')).toBe(entries.length);
      expect(summary.spentMinor).toBe(sumAmounts(() => true));
      expect(summary.oneTimeSpentMinor).toBe(sumAmounts((entry) => entry.isOneTime));
      expect(summary.spentByMonth['2027-01'] ?? 0).toBe(
        sumAmounts((entry) => entry.date === '2027-01-31'),
      );
      expect(summary.spentByCategory.Travel ?? 0).toBe(
        sumAmounts((entry) => entry.category === 'Travel'),
      );
    });
    fc.assert(property, { seed: 2 });
  });
});

describe('calculateParentDeltas', () => {
  function calculateSprintDeltas(status, changedFields) {
    return calculateParentDeltas(
      backlogItemType,
      { before: item, after: { ...item, ...changedFields } },
      { parentRecord: { id: 'sprint', status }, currentDate: '2027-03-02' },
    );
  }

  test('a re-estimate in an active sprint is a scope change on the current date', () => {
    expect(calculateSprintDeltas('active', { points: 13 })).toEqual({
      totalPoints: 5,
      scopeDeltas: { '2027-03-02': 5 },
    });
  });

  test.each(['planned', 'closed'])('a %s sprint records no history', (status) => {
    expect(calculateSprintDeltas(status, { points: 13 })).toEqual({ totalPoints: 5 });
  });

  test('an item that moves out is subtracted', () => {
    expect(calculateSprintDeltas('planned', { sprintId: null })).toEqual({
      totalPoints: -8,
      itemCounts: { todo: -1 },
    });
  });
});

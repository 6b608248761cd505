import fc from 'fast-check';
import { calculateBurndown } from './burndown.js';
import { addCalendarDays } from './calendar.js';
import { sumNumbers } from './collections.js';
import { addCounters, calculateParentDeltas } from './counters.js';
import { backlogItemType, ITEM_STATUSES } from './records/backlogItem.js';

function createSprint(fields) {
  return {
    id: 'sprint',
    status: 'active',
    startDate: '2027-03-01',
    endDate: '2027-03-05',
    closedDate: null,
    committedPoints: 20,
    scopeDeltas: {},
    doneDeltas: {},
    ...fields,
  };
}

function listRemainingPoints(sprint, currentDate) {
  return calculateBurndown(sprint, currentDate).days.map((day) => day.remainingPoints);
}

test('the ideal line falls linearly to zero on the end date', () => {
  const { days } = calculateBurndown(createSprint(), '2027-03-01');

  expect(days.map((day) => day.idealPoints)).toEqual([20, 15, 10, 5, 0]);
});

test('done points count from their own day, and future days have no value', () => {
  const sprint = createSprint({ doneDeltas: { '2027-03-02': 8 } });

  expect(listRemainingPoints(sprint, '2027-03-03')).toEqual([20, 12, 12, null, null]);
});

test('totals the done points and the scope changes', () => {
  const sprint = createSprint({
    doneDeltas: { '2027-03-02': 8 },
    scopeDeltas: { '2027-03-02': 5, '2027-03-03': -2 },
  });

  expect(calculateBurndown(sprint, '2027-03-03')).toMatchObject({
    remainingPoints: 15,
    donePoints: 8,
    scopePoints: 3,
    pointsAboveIdeal: 5,
  });
});

test('the maximum includes added scope', () => {
  const sprint = createSprint({ scopeDeltas: { '2027-03-02': 13 } });

  expect(calculateBurndown(sprint, '2027-03-03').maxPoints).toBe(33);
});

test('an open sprint keeps counting past its end date', () => {
  const sprint = createSprint({ doneDeltas: { '2027-03-07': 8 } });

  expect(listRemainingPoints(sprint, '2027-03-07')).toEqual([20, 20, 20, 20, 20, 20, 12]);
});

test('a closed sprint stops on its closing day', () => {
  const sprint = createSprint({ closedDate: '2027-03-03' });

  expect(listRemainingPoints(sprint, '2027-06-01')).toEqual([20, 20, 20, null, null]);
});

test('a one-day sprint has one day with an ideal of zero', () => {
  const { days } = calculateBurndown(createSprint({ endDate: '2027-03-01' }), '2027-03-01');

  expect(days).toMatchObject([{ remainingPoints: 20, idealPoints: 0 }]);
});

test('after any edits, each day equals a recount of the unfinished points on that day', () => {
  const itemArbitrary = fc.record({
    points: fc.nat(100),
    status: fc.constantFrom(...ITEM_STATUSES),
    sprintId: fc.constantFrom('sprint', 'other', null),
  });
  const editArbitrary = fc.record({ itemIndex: fc.nat(3), after: fc.option(itemArbitrary) });
  const editsByDayArbitrary = fc.array(fc.array(editArbitrary), { minLength: 5, maxLength: 8 });

  const property = fc.property(editsByDayArbitrary, (editsByDay) => {
    const items = [{ points: 20, status: 'todo', sprintId: 'sprint' }];
    const expectedPoints = [];
    let sprint = createSprint();
    let currentDate;

    for (const [dayIndex, edits] of editsByDay.entries()) {
      currentDate = addCalendarDays(sprint.startDate, dayIndex);
      for (const { itemIndex, after } of edits) {
        const change = { before: items[itemIndex], after };
        sprint = addCounters(
          sprint,
          calculateParentDeltas(backlogItemType, change, { parentRecord: sprint, currentDate }),
        );
        items[itemIndex] = after;
      }
      const unfinishedItems = items.filter(
        (item) => item?.sprintId === 'sprint' && item.status !== 'done',
      );
      expectedPoints.push(sumNumbers(unfinishedItems.map((item) => item.points)));
    }

    expect(listRemainingPoints(sprint, currentDate)).toEqual(expectedPoints);
  });
  fc.assert(property, { seed: 2 });
});
